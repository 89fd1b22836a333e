import type { ExpoConfig } from 'expo/config';

import englishPermissions from './src/i18n/permissions/en.json';

const LANGUAGES = ['en', 'es', 'vi', 'ja', 'ko'];
const APPLICATION_ID = 'app.chalkbook';
const PRIMARY_COLOR = '#2f5cd0';

// A development build loads its JavaScript from Metro, and blocked permissions apply to every build type.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const DEVELOPMENT_PERMISSIONS = ['INTERNET', 'SYSTEM_ALERT_WINDOW'];
const UNUSED_PERMISSIONS = ['CAMERA', 'RECORD_AUDIO', 'READ_MEDIA_IMAGES'];
const blockedPermissions = isDevelopmentBuild
  ? UNUSED_PERMISSIONS
  : [...UNUSED_PERMISSIONS, ...DEVELOPMENT_PERMISSIONS];

const config: ExpoConfig = {
  name: 'Chalkbook',
  slug: 'chalkbook',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./src/i18n/permissions/${language}.json`]),
  ),
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-image-picker',
      {
        photosPermission: englishPermissions.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: englishPermissions.ios.NSFaceIDUsageDescription }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: PRIMARY_COLOR, enableRemoteNotifications: false },
    ],
    // Its own backup rules would leave the database out of a phone-to-phone transfer.
    [
      'expo-secure-store',
      { configureAndroidBackup: false, faceIDPermission: englishPermissions.ios.NSFaceIDUsageDescription },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#f8f5f2',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0f1117' },
      },
    ],
    '@react-native-community/datetimepicker',
  ],
};

export default config;
