import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { printWithChromium } from '../chromium.ts';

const MAX_REPORT_BYTES = 20_000_000;

/** Adds `PUT /dev/print`, which turns HTML into a PDF for the preview. */
export function addPrinter(server: FastifyInstance): void {
  server.put(
    '/dev/print',
    { schema: { hide: true }, bodyLimit: MAX_REPORT_BYTES },
    async (request, reply) =>
      reply.type('application/pdf').send(await printWithChromium(z.string().parse(request.body))),
  );
}
