import { test as base } from '@playwright/test';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { avoidDoubleTaps } from './user.ts';
import { buildDevServer } from '../dev/server/buildDevServer.ts';

/** prepare.ts sets these before the tests run. */
const envSchema = z.object({ PREVIEW_URL: z.string(), PREVIEW_DATABASE_URL: z.string() });
const readEnv = () => envSchema.parse(process.env);

export interface Preview {
  /** Opens the app with the preview's switches set like this. */
  open: (switches?: Record<string, string>) => Promise<void>;
  setSwitch: (name: string, value: string) => Promise<void>;
}

/** Each test gets a real server of its own, so that it can switch its faults freely. */
export const test = base.extend<{ server: FastifyInstance; preview: Preview }>({
  server: ({}, provide) => provide(buildDevServer(readEnv().PREVIEW_DATABASE_URL)),

  preview: async ({ page, server }, provide) => {
    const { port } = new URL(await server.listen({ host: '127.0.0.1', port: 0 }));
    await avoidDoubleTaps(page);

    await provide({
      async open(switches) {
        await page.goto(`${readEnv().PREVIEW_URL}/?${new URLSearchParams({ port, ...switches })}`);
      },
      async setSwitch(name, value) {
        // The option is forced, because a window of a phone's size hides the switches.
        await page.locator(`select[name=${name}]`).selectOption(value, { force: true });
      },
    });

    server.server.closeAllConnections();
    await server.close();
  },
});
