// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { THEME_COLORS } from './src/theme/tokens';

const { light, dark } = THEME_COLORS;
const APPLICATION_ID = 'com.daytank.app';

/** Libraries and the project template declare these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

export default function createAppConfig(): ExpoConfig {
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

  return {
    name: 'Daytank',
    slug: 'daytank',
    version,
    scheme: 'daytank',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: APPLICATION_ID,
      // A backup would copy the cached fleet data off the phone.
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: light.accent,
      },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      ['expo-localization', { supportedLocales: ['en', 'id'] }],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: light.accent, defaultChannel: 'alerts' },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-light.png',
          imageWidth: 140,
          backgroundColor: light.background,
          dark: { image: './assets/splash-dark.png', backgroundColor: dark.background },
        },
      ],
      ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    ],
    extra: {
      hasGoogleMapsKey: {
        ios: Boolean(iosGoogleMapsApiKey),
        android: Boolean(androidGoogleMapsApiKey),
      },
    },
  };
}
