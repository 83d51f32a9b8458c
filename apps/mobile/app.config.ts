import { dirname, join } from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { firebaseFiles } from './firebase-files';
import { version } from './package.json';
import palette from './src/lib/theme/palette.json';

const APP_ID = process.env.APP_ID ?? 'org.repairdispatch.app';
/** Where a phone finds the server. The web build talks to the server that sent it. */
const SERVER_URL = process.env.SERVER_URL;
/** Set for the web export only: on a phone it would prefix every deep link. */
const WEB_BASE_URL = process.env.WEB_BASE_URL;
const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;
const GOOGLE_MAPS_IOS_KEY = process.env.GOOGLE_MAPS_IOS_KEY;

const locationPurpose =
  'Your location tells a technician where to come, and goes with the safety alerts you send. ' +
  'If you are a technician on duty, it finds you nearby jobs and shows the customer your approach, ' +
  'also when the app is closed.';
const cameraPermission = 'Take photos of the damage for your technician or for support.';
const photosPermission = 'Choose photos of the damage for your technician or for support.';

const notifeeLibraries = join(
  dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

const firebasePlugins: ExpoConfig['plugins'] = [
  // Google Maps needs static frameworks, which Firebase supports only through CocoaPods.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const config: ExpoConfig = {
  name: 'Repair Dispatch',
  slug: 'repair-dispatch',
  scheme: 'repairdispatch',
  version,
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: firebaseFiles?.ios,
    entitlements: {
      'aps-environment': 'production',
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles?.android,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: palette.light.primary,
    },
    softwareKeyboardLayoutMode: 'resize',
    // The cache holds household and medical notes.
    allowBackup: false,
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    // The system's pickers need no access to storage.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: WEB_BASE_URL },
  extra: {
    serverUrl: SERVER_URL,
    crashReports: Boolean(firebaseFiles),
    googleMaps: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
  },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: palette.light.page,
        dark: { backgroundColor: palette.dark.page },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: locationPurpose,
        locationAlwaysAndWhenInUsePermission: locationPurpose,
        locationAlwaysPermission: locationPurpose,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: palette.light.danger, mode: 'production' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          extraMavenRepos: [notifeeLibraries],
          extraProguardRules: '-keep class expo.modules.location.** { *; }',
          usesCleartextTraffic: SERVER_URL?.startsWith('http:') ?? false,
        },
        ios: firebaseFiles && {
          useFrameworks: 'static',
          forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
        },
      },
    ],
    ...(firebaseFiles ? firebasePlugins : []),
  ],
};

export default config;
