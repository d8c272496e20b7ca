import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { FastifyReply, RouteShorthandOptions } from 'fastify';

/**
 * These options suit a route that caches gzipped responses. A client without gzip gets them
 * unpacked.
 */
export const SENDS_GZIPPED_JSON = {
  compress: { encodings: ['gzip'], inflateIfDeflated: true, threshold: 0, syncThreshold: Infinity },
} satisfies RouteShorthandOptions;

export function toGzippedJson(body: unknown): Promise<Buffer> {
  return promisify(gzip)(JSON.stringify(body));
}

export function sendGzippedJson(reply: FastifyReply, gzippedJson: Buffer): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(gzippedJson);
}
