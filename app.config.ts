import type { ExpoConfig } from 'expo/config';
import usageTexts from './plugins/usageTexts.json';

const NAME = 'Offline Scanner';
const APP_ID = 'app.offlinescanner';
const PDF = 'application/pdf';

/** Added by Expo's template or by a library, for features that the app does not use. */
const NEEDLESS_PERMISSIONS = [
  'INTERNET',
  'RECORD_AUDIO',
  'READ_CONTACTS',
  'WRITE_CONTACTS',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
];

export default {
  name: NAME,
  slug: 'offline-pdf-scanner-editor',
  scheme: 'offlinescanner',
  version: '0.1.0',
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(Object.entries(usageTexts).map(([language, ios]) => [language, { ios }])),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    usesIcloudStorage: true,
    infoPlist: {
      ...usageTexts.en,
      NSUbiquitousContainers: {
        [`iCloud.${APP_ID}`]: {
          NSUbiquitousContainerName: NAME,
          NSUbiquitousContainerIsDocumentScopePublic: true,
          NSUbiquitousContainerSupportedFolderLevels: 'Any',
        },
      },
      // Open in: the app is handed a copy, which it imports.
      CFBundleDocumentTypes: [
        { CFBundleTypeName: 'PDF', LSHandlerRank: 'Alternate', LSItemContentTypes: ['com.adobe.pdf'] },
      ],
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#1D4ED8' },
    allowBackup: false,
    blockedPermissions: NEEDLESS_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: [{ action: 'VIEW', category: ['DEFAULT'], data: [{ scheme: 'content', mimeType: PDF }] }],
  },
  web: { output: 'single', favicon: './assets/logo.png' },
  plugins: [
    'expo-router',
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-document-picker', { iCloudContainerEnvironment: 'Production' }],
    ['expo-localization', { supportedLocales: Object.keys(usageTexts) }],
    'expo-mail-composer',
    ['expo-mlkit-ocr', { iosEngine: 'vision' }],
    ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: [PDF], multipleShareMimeTypes: [PDF] } }],
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 96, backgroundColor: '#FFFFFF', dark: { backgroundColor: '#0F172A' } },
    ],
    ['expo-sqlite', { enableFTS: true }],
    './plugins/withPrivateAndroid.ts',
  ],
} satisfies ExpoConfig;
