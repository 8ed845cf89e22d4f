import type { ExpoConfig } from 'expo/config';

export default function createAppConfig(): ExpoConfig {
  return {
    name: 'Daytank',
    slug: 'daytank',
    version: '1.0.0',
    scheme: 'daytank',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: 'com.daytank.app' },
    android: { package: 'com.daytank.app', allowBackup: false },
    plugins: ['expo-router', 'expo-secure-store', 'expo-localization'],
  };
}
