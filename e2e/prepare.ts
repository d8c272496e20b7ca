import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FullConfig } from '@playwright/test';
import Fastify from 'fastify';
import { z } from 'zod';

import { createScratchDatabase } from '../dev/database.ts';
import { runExpo } from '../dev/expo.ts';
import requirePostgres from '../dev/requirePostgres.ts';
import { fillDatabase } from '../dev/server/fillDatabase.ts';

const metadataSchema = z.object({ sampleCount: z.number().optional() });
const envSchema = z.object({ REGISTER: z.string().optional(), PLACES: z.string().optional() });

/** Builds and serves the preview, and fills a database of this run's own. */
export default async function prepare({ metadata }: FullConfig): Promise<() => Promise<void>> {
  const { sampleCount } = metadataSchema.parse(metadata);
  const { REGISTER, PLACES } = envSchema.parse(process.env);
  await requirePostgres();

  const folder = await mkdtemp(path.join(tmpdir(), 'turmlog-preview-'));
  const database = await createScratchDatabase();
  await Promise.all([
    runExpo('dev/preview', ['export', '--platform', 'web', '--no-minify', '--output-dir', folder]),
    fillDatabase(database.url, {
      register: REGISTER,
      places: PLACES,
      sampleCount,
    }),
  ]);

  const preview = Fastify().register(fastifyStatic, { root: folder });
  // The tests run in other processes, which inherit the environment.
  process.env.PREVIEW_URL = await preview.listen({ host: '127.0.0.1', port: 0 });
  process.env.PREVIEW_DATABASE_URL = database.url;

  return async () => {
    await Promise.all([preview.close(), database.drop(), rm(folder, { recursive: true })]);
  };
}
