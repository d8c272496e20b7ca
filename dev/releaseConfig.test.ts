import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';
import { z } from 'zod';

import { ROOT, runExpo, SAMPLE_BUILD_SETTINGS } from './expo.ts';
import german from '../app/assets/locales/de.json' with { type: 'json' };

const elements = z.array(z.object({ $: z.record(z.string(), z.string()) }).transform(({ $ }) => $));
const generatedSchema = z.object({
  android: z.object({
    manifest: z.object({
      manifest: z.object({ 'uses-permission': elements, application: elements }),
    }),
  }),
  ios: z.object({ infoPlist: z.record(z.string(), z.unknown()) }),
});
const configSchema = z.object({ _internal: z.object({ modResults: generatedSchema }) });

/** Returns the manifest and plist as Expo generates them for a release. */
async function generate(settings: Record<string, string>) {
  const json = await runExpo('app', ['config', '--type', 'introspect', '--json'], settings);
  const { android, ios } = configSchema.parse(JSON.parse(json))._internal.modResults;

  return { manifest: android.manifest.manifest, plist: ios.infoPlist };
}

/** Gradle adds the libraries' permissions to the app's own. */
function permissionsOfLibraries(): string[] {
  const pattern = '{,app/}node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml';

  return globSync(path.join(ROOT, pattern)).flatMap(
    (file) => readFileSync(file, 'utf8').match(/(?<=<uses-permission[^>]*name=")[^"]+/g) ?? [],
  );
}

const { manifest, plist } = await generate(SAMPLE_BUILD_SETTINGS);
const usageKeys = Object.keys(plist)
  .filter((key) => key.includes('UsageDescription'))
  .sort();

test('Android asks only for what Turmlog uses', () => {
  const requested = new Set(permissionsOfLibraries());
  for (const { 'android:name': name = '', 'tools:node': rule } of manifest['uses-permission']) {
    if (rule === 'remove') requested.delete(name);
    else requested.add(name);
  }

  expect([...requested].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    // The camera needs this permission before Android 10.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android makes no cloud backup', () => {
  expect(manifest.application).toMatchObject([{ 'android:allowBackup': 'false' }]);
});

test('iOS asks only for what Turmlog uses', () => {
  expect(usageKeys).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('each reason that iOS shows is also there in German', () => {
  expect(Object.keys(german.ios).sort()).toEqual(usageKeys);
});

test('an iPhone’s own backup has the wind limits as well as the jobs', () => {
  expect(plist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('a build names each setting that is missing or not https', async () => {
  const settings = {
    TURMLOG_SERVER_URL: 'http://example.com',
    TURMLOG_LEGAL_NOTICE_URL: '',
    TURMLOG_TERMS_URL: '',
    TURMLOG_PRIVACY_URL: 'example.com',
    GOOGLE_MAPS_ANDROID_KEY: ' ',
  };

  await expect(generate(settings)).rejects.toThrow(new RegExp(Object.keys(settings).join('.*')));
});
