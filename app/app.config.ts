import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import manifest from './package.json';

const settings = z
  .object({ TURMLOG_SERVER_URL: z.url(), GOOGLE_MAPS_ANDROID_KEY: z.string() })
  .partial()
  .parse(process.env);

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
  locales: { de: './assets/locales/de.json' },
  ios: { bundleIdentifier: IDENTIFIER },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 160, backgroundColor: NAVY }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Turmlog shows the turbines around you. Your position stays on this phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_KEY }],
  ],
  extra: { serverUrl: settings.TURMLOG_SERVER_URL },
};

export default config;
