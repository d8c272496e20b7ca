import path from 'node:path';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';
import type { FastifyInstance } from 'fastify';
import { internalIpV4 } from 'internal-ip';
import { renderUnicodeCompact } from 'uqr';

import { devDatabaseUrl, ensureDatabase } from './database.ts';
import { EXPO_OFFLINE, ROOT } from './expo.ts';
import { PORTS } from './ports.ts';
import { samplePlaces } from './samples/places.ts';
import { sampleTurbines } from './samples/turbines.ts';
import { buildDevServer } from './server/buildDevServer.ts';
import { fillDatabase } from './server/fillDatabase.ts';
import { buildStandIn } from './stand-in-api/buildStandIn.ts';
import { describeError } from '../server/src/describeError.ts';

interface Options {
  register?: string;
  places?: string;
  live?: boolean;
  'stand-in'?: boolean;
}

async function start(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      register: { type: 'string' },
      places: { type: 'string' },
      live: { type: 'boolean' },
      'stand-in': { type: 'boolean' },
    },
  });

  const server = await buildChosenServer(options);
  // The server listens on all interfaces, because a phone reaches it over the local network.
  await server.listen({ port: PORTS.server, host: '0.0.0.0' });

  await printAddresses();
  await runMetroAndPreview(options.live ? {} : EXPO_OFFLINE);
}

async function buildChosenServer(options: Options): Promise<FastifyInstance> {
  const { register, places, live } = options;

  if (options['stand-in']) {
    if (register || places || live) throw new Error('--stand-in serves sample data only.');
    return buildStandIn(sampleTurbines(), samplePlaces());
  }

  const databaseUrl = devDatabaseUrl();
  await ensureDatabase(databaseUrl);
  await fillDatabase(databaseUrl, { register, places });
  return buildDevServer(databaseUrl, { live });
}

/** Expo prints its own QR code only when it has the terminal to itself. */
async function printAddresses(): Promise<void> {
  const phoneUrl = `exp://${(await internalIpV4()) ?? 'localhost'}:${PORTS.metro}`;

  console.log(`
${renderUnicodeCompact(phoneUrl)}

  Phone (Expo Go)  ${phoneUrl}
  Browser preview  http://localhost:${PORTS.preview}
  Server           http://localhost:${PORTS.server}
`);
}

/** Runs until Ctrl-C, or until Metro or the preview stops. */
async function runMetroAndPreview(env: Record<string, string>): Promise<void> {
  const expo = (name: string, port: number) => ({
    name,
    command: `npm start --silent -- --port ${port}`,
    cwd: path.join(ROOT, 'dev', name),
    env,
  });
  const { result } = concurrently([expo('phone', PORTS.metro), expo('preview', PORTS.preview)], {
    killOthersOn: ['success', 'failure'],
  });

  await result.catch(() => {
    throw new Error('Expo stopped. Its reason is above.');
  });
}

try {
  await start();
  process.exit(0);
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
