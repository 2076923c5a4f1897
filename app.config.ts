import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.offlinescanner';

export default {
  name: 'Offline Scanner',
  slug: 'offline-pdf-scanner-editor',
  scheme: 'offlinescanner',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#1D4ED8' },
  },
  web: { output: 'single', favicon: './assets/logo.png' },
  plugins: ['expo-router'],
} satisfies ExpoConfig;
