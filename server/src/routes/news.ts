import { errorSchema, newsSchema } from '@turmlog/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';

import { createNewsLookup, type NewsFeed } from '../news/newsLookup.ts';

interface Dependencies {
  pool: Pool;
  feeds: NewsFeed[];
  now: () => Date;
}

const schema = {
  summary: 'The latest news on renewable energy',
  response: { 200: newsSchema, '5xx': errorSchema },
};

export const newsRoutes: FastifyPluginAsyncZod<Dependencies> = async (
  server,
  { pool, feeds, now },
) => {
  const lookUp = createNewsLookup({ pool, now, log: server.log }, feeds);

  server.get('/news', { schema }, lookUp);
};
