import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

import { createScratchDatabase } from '../dev/database.ts';
import { runExpo } from '../dev/expo.ts';
import requirePostgres from '../dev/requirePostgres.ts';
import { buildDevServer } from '../dev/server/buildDevServer.ts';

const ANY_FREE_PORT = { host: '127.0.0.1', port: 0 };

/** Starts the real server on a database of its own, and serves the built preview beside it. */
export default async function startServers(): Promise<() => Promise<void>> {
  await requirePostgres();

  const folder = await mkdtemp(path.join(tmpdir(), 'turmlog-preview-'));
  await runExpo('dev/preview', [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    folder,
  ]);
  const preview = Fastify().register(fastifyStatic, { root: folder });

  const database = await createScratchDatabase();
  const server = await buildDevServer({
    databaseUrl: database.url,
    register: process.env.REGISTER,
  });

  const { port } = new URL(await server.listen(ANY_FREE_PORT));
  process.env.PREVIEW_URL = `${await preview.listen(ANY_FREE_PORT)}/?port=${port}`;

  return async () => {
    await Promise.all([server.close(), preview.close()]);
    await Promise.all([database.drop(), rm(folder, { recursive: true })]);
  };
}
