import { dirname, join } from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { buildSettings } from './build-settings';
import { firebaseFiles } from './firebase-files';
import { version } from './package.json';
import palette from './src/lib/theme/palette.json';

const NAME = 'Repair Dispatch';
const { APP_ENV, APP_ID, SERVER_URL, BUILD_NUMBER, GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY } =
  buildSettings;
const isProduction = APP_ENV === 'production';
/** Each environment installs beside the others. */
const appId = isProduction ? APP_ID : `${APP_ID}.${APP_ENV}`;
const pushMode = APP_ENV === 'development' ? 'development' : 'production';
/** Set for the web export only: on a phone it would prefix every deep link. */
const WEB_BASE_URL = process.env.WEB_BASE_URL;

/** Libraries ask for these, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'SCHEDULE_EXACT_ALARM',
  'USE_FULL_SCREEN_INTENT',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

const locationPurpose =
  'Your location tells a technician where to come, and goes with the safety alerts you send. ' +
  'If you are a technician on duty, it finds you nearby jobs and shows the customer your approach, ' +
  'also when the app is closed.';
const cameraPermission =
  'Take photos of the damage, or to send in a chat with a technician or support.';
const photosPermission =
  'Choose photos of the damage, or to send in a chat with a technician or support.';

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
  name: isProduction ? NAME : `${NAME} (${APP_ENV})`,
  slug: 'repair-dispatch',
  scheme: 'repairdispatch',
  version,
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { es: './src/translations/es/native.json' },
  ios: {
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    bundleIdentifier: appId,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    googleServicesFile: firebaseFiles?.ios,
    entitlements: {
      'aps-environment': pushMode,
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
  },
  android: {
    package: appId,
    versionCode: BUILD_NUMBER,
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
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { name: NAME, output: 'single', favicon: './assets/favicon.png' },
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
      { icon: './assets/notification-icon.png', color: palette.light.danger, mode: pushMode },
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
          usesCleartextTraffic: !SERVER_URL?.startsWith('https:'),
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
