import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.join(import.meta.dirname, '..');

/** Keeps Expo from calling its servers and from downloading its DevTools. */
export const EXPO_OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** The app's configuration refuses to build without these settings. */
export const SAMPLE_BUILD_SETTINGS = {
  TURMLOG_SERVER_URL: 'https://example.com/api',
  TURMLOG_LEGAL_NOTICE_URL: 'https://example.com/legal-notice',
  TURMLOG_TERMS_URL: 'https://example.com/terms',
  TURMLOG_PRIVACY_URL: 'https://example.com/privacy',
  GOOGLE_MAPS_ANDROID_KEY: 'sample-key',
};

/** Runs an Expo command to its end in one of the three entry folders, and returns what it printed. */
export async function runExpo(
  folder: 'app' | 'dev/phone' | 'dev/preview',
  args: string[],
  env: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)('npx', ['expo', ...args], {
    cwd: path.join(ROOT, folder),
    env: { ...process.env, ...EXPO_OFFLINE, ...env },
  });

  return stdout;
}
