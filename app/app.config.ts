import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import english from './assets/locales/en.json';
import manifest from './package.json';

const https = z.url({ protocol: /^https$/, error: 'must be an https address' });

const { data: settings, error } = z
  .object({
    TURMLOG_SERVER_URL: https,
    TURMLOG_LEGAL_NOTICE_URL: https,
    TURMLOG_TERMS_URL: https,
    TURMLOG_PRIVACY_URL: https,
    // Without this key the app crashes on Android as soon as the map opens.
    GOOGLE_MAPS_ANDROID_KEY: z.string({ error: 'must be set' }).trim().min(1),
  })
  .safeParse(process.env);

if (error) {
  const problems = error.issues.map(({ path, message }) => `${path.join()} ${message}`);
  throw new Error(`Turmlog cannot be built: ${problems.join('; ')}.`);
}

const NAVY = '#0A2140';
const IDENTIFIER = 'de.turmlog.app';

const config: ExpoConfig = {
  name: 'Turmlog',
  slug: 'turmlog',
  version: manifest.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', de: './assets/locales/de.json' },
  ios: {
    bundleIdentifier: IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    // The settings must be in an iPhone's backup, or its restored jobs would come with the default wind limits.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: NAVY,
    },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 160, backgroundColor: NAVY }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationFullAccuracyPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_KEY }],
  ],
  extra: {
    serverUrl: settings.TURMLOG_SERVER_URL,
    legalNoticeUrl: settings.TURMLOG_LEGAL_NOTICE_URL,
    termsUrl: settings.TURMLOG_TERMS_URL,
    privacyUrl: settings.TURMLOG_PRIVACY_URL,
  },
};

export default config;
