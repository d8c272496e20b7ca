import type { FastifyPluginCallback } from 'fastify';

export const openApiRoutes: FastifyPluginCallback = (server, _options, done) => {
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());

  done();
};
