import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { folderForTest } from '@repair/server/testing/scratch';
import { expect, test } from 'vitest';

const ROOT = path.join(import.meta.dirname, '..');
const APP_ID = 'org.example.repairs';
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
];
const IOS_PURPOSES = {
  NSCameraUsageDescription: expect.stringContaining('photos of the damage'),
  NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('when the app is closed'),
  NSLocationAlwaysUsageDescription: expect.stringContaining('when the app is closed'),
  NSLocationWhenInUseUsageDescription: expect.stringContaining('safety alerts'),
  NSPhotoLibraryUsageDescription: expect.stringContaining('photos of the damage'),
};

/** A copy of the app with `files` added, and none of this machine's own settings. */
function copyApp(files = {}) {
  const root = folderForTest();
  const app = path.join(root, 'app');
  const source = path.join(ROOT, 'apps/mobile');
  const local = /^(node_modules|android|ios|environments|\.env|\.expo|google-?service)/i;
  cpSync(source, app, {
    recursive: true,
    filter: (file) => !local.test(path.relative(source, file)),
  });
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(root, 'node_modules'));
  mkdirSync(path.join(app, 'environments'));
  for (const [name, text] of Object.entries(files)) writeFileSync(path.join(app, name), text);
  const read = (file) => readFileSync(path.join(app, file), 'utf8');
  const expo = (args, env = {}) =>
    spawnSync(path.join(ROOT, 'node_modules/.bin/expo'), args, {
      cwd: app,
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        HOME: root,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...env,
      },
    });
  return { app, read, expo };
}

function prebuild(files, env) {
  const { app, read, expo } = copyApp(files);
  const { status, stderr } = expo(['prebuild', '--no-install'], env);
  expect(status, stderr).toBe(0);
  const name = path.parse(
    readdirSync(`${app}/ios`).find((file) => file.endsWith('.xcodeproj')),
  ).name;
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const info = plist.parse(read(`ios/${name}/Info.plist`));

  const asked = manifest.match(/<uses-permission (?![^>]*"remove")[^>]*>/g);
  expect(asked.map((tag) => /permission\.(\w+)/.exec(tag)[1]).sort()).toEqual(ANDROID_PERMISSIONS);
  const purposes = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(purposes)).toEqual(IOS_PURPOSES);
  const spanish = read(`ios/${name}/Supporting/es.lproj/InfoPlist.strings`);
  expect(spanish.match(/\w+UsageDescription/g).sort()).toEqual(Object.keys(IOS_PURPOSES));
  expect(info.UIBackgroundModes).toContain('location');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(readdirSync(`${app}/android/app/src/main/res`, { recursive: true }).join()).toMatch(
    /splashscreen_logo.*ic_launcher_monochrome/,
  );

  return {
    manifest,
    info,
    gradle: read('android/app/build.gradle'),
    pods: read('ios/Podfile') + read('ios/Podfile.properties.json'),
    entitlements: plist.parse(read(`ios/${name}/${name}.entitlements`)),
    extra: JSON.parse(expo(['config', '--type', 'public', '--json'], env).stdout).extra,
  };
}

test('with no settings, a development build has neither Firebase nor Google Maps', () => {
  const { manifest, info, gradle, pods, entitlements, extra } = prebuild();
  expect(gradle).toContain("applicationId 'org.repairdispatch.app.development'");
  expect(info.CFBundleDisplayName).toBe('Repair Dispatch (development)');
  expect(entitlements['aps-environment']).toBe('development');
  expect(manifest + gradle + pods).not.toMatch(
    /geo\.API_KEY|google-services|crashlytics|maps\/Google/i,
  );
  expect(extra).toMatchObject({ crashReports: false, googleMaps: { android: false, ios: false } });
});

test('a production build takes its server, Maps keys and Firebase files', () => {
  const { manifest, info, gradle, pods, entitlements, extra } = prebuild(
    {
      'environments/production.env': `APP_ID=${APP_ID}
SERVER_URL=https://repairs.example.org
GOOGLE_MAPS_ANDROID_KEY=android-maps-key
GOOGLE_MAPS_IOS_KEY=ios-maps-key
BUILD_NUMBER=6`,
      'google-services.json': '{}',
      'GoogleService-Info.plist': plist.build({ BUNDLE_ID: APP_ID }),
    },
    { APP_ENV: 'production', BUILD_NUMBER: '7' },
  );
  expect(gradle).toMatch(/applicationId 'org.example.repairs'[^]+versionCode 7/);
  expect(gradle).toMatch(/google-services[^]*crashlytics|crashlytics[^]*google-services/);
  expect(manifest).toMatch(/android-maps-key/);
  expect(manifest).toContain('android:usesCleartextTraffic="false"');
  expect(info).toMatchObject({ CFBundleDisplayName: 'Repair Dispatch', GMSApiKey: 'ios-maps-key' });
  expect(pods).toMatch(/maps\/Google[^]+"ios.useFrameworks": "static"/);
  expect(entitlements['aps-environment']).toBe('production');
  expect(extra).toMatchObject({ serverUrl: 'https://repairs.example.org', crashReports: true });
});

test.each([
  [{ APP_ENV: 'production' }, /APP_ID: must be set[^]+SERVER_URL: /],
  [{ APP_ENV: 'staging', APP_ID, SERVER_URL: 'http://repairs.example.org' }, /SERVER_URL: .*https/],
  [{ APP_ENV: 'prod' }, /APP_ENV: .*production/],
])('a build with %j is refused', (env, complaint) => {
  const { status, stderr } = copyApp().expo(['config'], env);
  expect(stderr).toMatch(complaint);
  expect(status).toBe(1);
});
