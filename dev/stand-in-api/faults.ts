import { setTimeout as pause } from 'node:timers/promises';

import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

/** The delay is longer than the app's timeout. */
const DELAY_MILLIS = 12_000;

const switchSchema = z.object({ fault: z.enum(['normal', 'delay', '503', 'drop']) });

type Fault = z.infer<typeof switchSchema>['fault'];

/** Allows the preview's origin, and adds `PUT /dev/fault/:fault` to make all other routes fail. */
export function addFaultSwitch(server: FastifyInstance): void {
  let fault: Fault = 'normal';

  // The app takes the server's time from the Date header, which a browser hides unless told otherwise.
  server.register(cors, { methods: ['GET', 'PUT'], exposedHeaders: ['Date'] });

  server.put('/dev/fault/:fault', { schema: { hide: true, params: switchSchema } }, (request) => {
    ({ fault } = switchSchema.parse(request.params));
    return { fault };
  });

  server.addHook('preHandler', async (request, reply) => {
    if (request.url.startsWith('/dev/')) return;

    if (fault === 'delay') await pause(DELAY_MILLIS, undefined, { ref: false });
    if (fault === '503') await reply.code(503).send({ message: 'The server is switched to 503' });
    if (fault === 'drop') reply.hijack().raw.destroy();
  });
}
