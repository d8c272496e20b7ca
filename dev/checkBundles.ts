import { globSync, mkdtempDisposableSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { runExpo, SAMPLE_BUILD_SETTINGS } from './expo.ts';
import libraries from '../app/licences/collected.json' with { type: 'json' };

const PLATFORMS = ['ios', 'android'];
/** Finding this file proves that the source map was read and writes paths as the check expects. */
const KNOWN_SOURCE = '/app/src/App.tsx';

const sourcesSchema = z.object({ sources: z.array(z.string()).default([]) });
const sourceMapSchema = sourcesSchema.extend({
  sections: z.array(z.object({ map: sourcesSchema })).default([]),
});

function readSources(file: string): string[] {
  const { sources, sections } = sourceMapSchema.parse(JSON.parse(readFileSync(file, 'utf8')));

  return [...sources, ...sections.flatMap((section) => section.map.sources)];
}

function librariesWithoutLicence(sources: string[]): string[] {
  const bundled = sources.flatMap(
    (source) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? [],
  );
  const listed = libraries.map(({ name }) => name);

  return [...new Set(bundled)].filter((name) => !listed.includes(name));
}

using output = mkdtempDisposableSync(path.join(tmpdir(), 'turmlog-bundles-'));
const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
await runExpo(
  'app',
  ['export', ...platformFlags, '--source-maps', '--output-dir', output.path],
  SAMPLE_BUILD_SETTINGS,
);

for (const platform of PLATFORMS) {
  const sources = globSync(path.join(output.path, '**', platform, '*.map')).flatMap(readSources);
  if (!sources.includes(KNOWN_SOURCE))
    throw new Error(`The ${platform} map lacks ${KNOWN_SOURCE}.`);

  const fromDev = sources.filter((source) => source.startsWith('/dev/'));
  if (fromDev.length > 0) throw new Error(`The ${platform} bundle holds ${fromDev.join(', ')}.`);

  const unlisted = librariesWithoutLicence(sources);
  if (unlisted.length > 0)
    throw new Error(`Add to app/licences/indirect.json: ${unlisted.join(', ')}.`);

  console.log(`${platform}: ${sources.length} sources, none from dev/, all with their licence`);
}
