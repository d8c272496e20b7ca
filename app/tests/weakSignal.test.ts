import { once } from 'node:events';
import { createServer } from 'node:http';

import type { TurbinePage } from '@turmlog/contract';
import { z } from 'zod';

import { createApi } from '../src/services/api';
import type { Api } from '../src/types/api';

const PAGE: TurbinePage = {
  datasetVersion: '1',
  full: true,
  total: 0,
  turbines: [],
  removedIds: [],
  nextCursor: null,
};

let api: Api;
let requests: string[];

/** Only the smallest page arrives whole. A larger one starts and never ends. */
const server = createServer(({ url = '' }, response) => {
  requests.push(url);
  if (url.endsWith('limit=250')) response.end(JSON.stringify(PAGE));
  else response.write('{');
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

afterAll(() => {
  server.close();
  server.closeAllConnections();
});

beforeEach(() => {
  const { port } = z.object({ port: z.number() }).parse(server.address());
  api = createApi(`http://127.0.0.1:${port}`, { timeoutMillis: 1000, firstBackoffMillis: 1 });
  requests = [];
});

test('a page that times out is requested again from the same cursor, smaller each time', async () => {
  await api.getTurbinePage({ cursor: 'a' });

  expect(requests).toEqual([
    '/turbines?cursor=a&limit=4000',
    '/turbines?cursor=a&limit=1000',
    '/turbines?cursor=a&limit=250',
  ]);
});

test('the next page starts at the size that got through', async () => {
  await api.getTurbinePage({ cursor: 'a' });
  requests = [];

  await api.getTurbinePage({ cursor: 'b' });

  expect(requests).toEqual(['/turbines?cursor=b&limit=250']);
});
