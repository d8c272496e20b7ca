import closeWithGrace from 'close-with-grace';

import { buildServer } from './buildServer.ts';
import { readConfig } from './config.ts';
import { migrate } from './db/migrate.ts';
import { openPool } from './db/pool.ts';
import { describeError } from './describeError.ts';
import { startScheduledImports } from './jobs/scheduledImports.ts';
import { liveProviders } from './providers/liveProviders.ts';

/** The grace period is longer than any request may take. */
const SHUTDOWN_GRACE_MILLIS = 20_000;

async function start(): Promise<void> {
  const config = readConfig(process.env);
  const pool = openPool(config.databaseUrl);
  await migrate(pool);

  const server = buildServer({
    pool,
    providers: liveProviders(config),
    now: () => new Date(),
    rateLimitPerMinute: config.rateLimitPerMinute,
    trustedProxies: config.trustedProxies,
    log: { level: 'info', stream: process.stdout },
  });
  const imports = config.scheduledImports
    ? await startScheduledImports({
        pool,
        registerPageUrl: config.registerPageUrl,
        overpassUrl: config.overpassUrl,
        log: server.log,
      })
    : null;

  closeWithGrace({ delay: SHUTDOWN_GRACE_MILLIS }, async ({ err }) => {
    if (err) server.log.error({ err }, 'Stopping after an unexpected error');
    // A keep-alive connection that is busy now would hold the server open after its response.
    setInterval(() => server.server.closeIdleConnections(), 100);
    await Promise.all([server.close(), imports?.stop()]);
  });

  await server.listen({ port: config.port, host: config.host });
}

try {
  await start();
} catch (error) {
  console.error(`The server did not start. ${describeError(error)}`);
  process.exit(1);
}
