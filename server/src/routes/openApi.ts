import type { FastifyPluginAsync } from 'fastify';

export const openApiRoutes: FastifyPluginAsync = async (server) => {
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
};
