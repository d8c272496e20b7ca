import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import manifest from './package.json';

const https = z.url({ protocol: /^https$/, error: 'must be an https address' });

const { data: settings, error } = z
  .object({
    TURMLOG_SERVER_URL: https,
    TURMLOG_TERMS_URL: https,
    TURMLOG_PRIVACY_URL: https,
    // Without it the app crashes on Android as soon as the map opens.
    GOOGLE_MAPS_ANDROID_KEY: z.string({ error: 'must be set' }).min(1),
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
          'Turmlog finds the turbines around you, shows your position for an emergency call, and notes where a photo was taken. A position leaves this phone only in a report or backup that you share.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Turmlog takes photos of your work for the job’s report.',
        photosPermission: 'Turmlog adds the photos that you choose to a job.',
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_KEY }],
  ],
  extra: {
    serverUrl: settings.TURMLOG_SERVER_URL,
    termsUrl: settings.TURMLOG_TERMS_URL,
    privacyUrl: settings.TURMLOG_PRIVACY_URL,
  },
};

export default config;
