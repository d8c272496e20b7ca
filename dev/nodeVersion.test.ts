import { readFileSync } from 'node:fs';

import { minVersion, satisfies, subset } from 'semver';
import { expect, test } from 'vitest';
import { z } from 'zod';

import eas from '../app/eas.json' with { type: 'json' };
import root from '../package.json' with { type: 'json' };

const lockSchema = z.object({
  packages: z.record(
    z.string(),
    z.object({
      engines: z.object({ node: z.string() }).catch({ node: '*' }),
      cpu: z.array(z.string()).optional(),
    }),
  ),
});

const read = (path: string) => readFileSync(new URL(`../${path}`, import.meta.url), 'utf8');
const oldest = minVersion(root.engines.node);

/** npm skips a binary for another processor, such as sharp's for 32-bit Windows. */
const isInstalled = (cpu?: string[]) => !cpu || cpu.includes('x64') || cpu.includes('arm64');

test('every locked package accepts every Node version that we accept', () => {
  const { packages } = lockSchema.parse(JSON.parse(read('package-lock.json')));

  const stricter = Object.entries(packages).filter(
    ([, { cpu, engines }]) => isInstalled(cpu) && !subset(root.engines.node, engines.node),
  );

  expect(stricter).toEqual([]);
});

test('EAS builds with a Node version that we accept', () => {
  expect(satisfies(eas.build.base.node, root.engines.node)).toBe(true);
});

test('.nvmrc names the oldest major version that we accept', () => {
  expect(Number(read('.nvmrc'))).toBe(oldest?.major);
});

test('the README names the oldest Node version that we accept', () => {
  const named = /\*\*Node \d+\*\* \((\d+\.\d+) or later/.exec(read('README.md'))?.[1] ?? '';

  expect(`${named}.0`).toBe(oldest?.version);
});
