import type { RequestListener } from 'node:http';

import { newsSchema } from '@turmlog/contract';
import { addHours } from 'date-fns/addHours';
import { expect, test, vi } from 'vitest';

import { rssFeed } from './fixtures/feeds.ts';
import { jsonHandler, localServer } from './localServer.ts';
import { buildTestServer, openTestPool } from './testServer.ts';
import { newsFeed } from '../src/providers/newsFeed.ts';

function feedHandler(body: string | Buffer, contentType = 'application/rss+xml'): RequestListener {
  return (_request, response) => response.writeHead(200, { 'content-type': contentType }).end(body);
}

async function serverWith(...publishers: RequestListener[]) {
  const sites = await Promise.all(publishers.map(localServer));
  const newsFeeds = sites.map(({ url }) => newsFeed({ url, timeoutMillis: 1500 }));
  let now = new Date('2027-01-07T12:00:00Z');
  const server = buildTestServer({
    pool: await openTestPool(),
    providers: { newsFeeds },
    now: () => now,
  });

  return {
    get: () => server.inject('/news'),
    titles: async () =>
      newsSchema.parse((await server.inject('/news')).json()).map(({ title }) => title),
    waitAnHour: () => (now = addHours(now, 1)),
  };
}

test('feeds are merged newest first', async () => {
  const { titles } = await serverWith(
    feedHandler(
      rssFeed([
        { title: 'Monday', date: '4 Jan 2027 10:00 GMT' },
        { title: 'Wednesday', date: '6 Jan 2027 10:00 GMT' },
      ]),
    ),
    feedHandler(rssFeed([{ title: 'Tuesday', date: '5 Jan 2027 10:00 GMT' }])),
  );

  expect(await titles()).toEqual(['Wednesday', 'Tuesday', 'Monday']);
});

test('an item from the future does not stay on top', async () => {
  const { titles } = await serverWith(
    feedHandler(rssFeed([{ title: 'Mistyped', date: '5 Jan 2072 10:00 GMT' }, { title: 'Real' }])),
  );

  expect(await titles()).toEqual(['Real', 'Mistyped']);
});

test.each([
  ['link', { title: 'Another headline', link: 'http://news.example/a?utm_source=rss' }],
  ['title on the same day', { title: 'Story', link: 'https://other.example/b' }],
])('an item with the same %s is a repeat', async (_kind, repeat) => {
  const { titles } = await serverWith(
    feedHandler(rssFeed([{ title: 'Story', link: 'https://news.example/a' }])),
    feedHandler(rssFeed([repeat])),
  );

  expect(await titles()).toEqual(['Story']);
});

test('a column with the same title on another day is no repeat', async () => {
  const lastWeek = {
    title: 'Weekly',
    link: 'https://news.example/52',
    date: '29 Dec 2026 10:00 GMT',
  };
  const { titles } = await serverWith(feedHandler(rssFeed([{ title: 'Weekly' }, lastWeek])));

  expect(await titles()).toEqual(['Weekly', 'Weekly']);
});

const latin1Feed = rssFeed([{ title: 'Förderung' }], 'ISO-8859-1');

test.each([
  ['the XML', latin1Feed, 'text/xml; charset=utf-8'],
  ['the header', latin1Feed.replace(' encoding="ISO-8859-1"', ''), 'text/xml; charset=ISO-8859-1'],
])('ISO-8859-1 that %s declares keeps its umlauts', async (_place, xml, contentType) => {
  const { titles } = await serverWith(feedHandler(Buffer.from(xml, 'latin1'), contentType));

  expect(await titles()).toEqual(['Förderung']);
});

test.each<[string, RequestListener]>([
  ['fails', jsonHandler({}, 500)],
  ['sends a web page', feedHandler('<html><body>We have moved</body></html>', 'text/html')],
  ['is too large', feedHandler(rssFeed([{ description: 'x'.repeat(4_000_000) }]))],
  ['never finishes', (_request, response) => response.write('<rss>')],
])('a feed that %s does not take the others with it', async (_fault, broken) => {
  const { titles } = await serverWith(broken, feedHandler(rssFeed([{ title: 'Story' }])));

  expect(await titles()).toEqual(['Story']);
});

test('a failing feed is not called again for each request', async () => {
  const broken = vi.fn(jsonHandler({}, 500));
  const { get } = await serverWith(broken, feedHandler(rssFeed([{}])));

  await get();
  await get();

  expect(broken).toHaveBeenCalledOnce();
});

test('a feed is read again later', async () => {
  const publisher = vi.fn(feedHandler(rssFeed([{ title: 'Old' }])));
  const { titles, waitAnHour } = await serverWith(publisher);
  await titles();

  publisher.mockImplementation(feedHandler(rssFeed([{ title: 'New' }])));
  waitAnHour();

  expect(await titles()).toEqual(['New']);
});

test.each([
  ['breaks', jsonHandler({}, 500)],
  ['turns empty', feedHandler(rssFeed([]))],
])('a feed that %s keeps its older items', async (_fault, handler) => {
  const publisher = vi.fn(feedHandler(rssFeed([{ title: 'Old' }])));
  const { titles, waitAnHour } = await serverWith(publisher);
  await titles();

  publisher.mockImplementation(handler);
  waitAnHour();

  expect(await titles()).toEqual(['Old']);
});

test('when no feed can be fetched, the response is an error, so that phones keep their news', async () => {
  const { get } = await serverWith(jsonHandler({}, 500), jsonHandler({}, 404));

  expect((await get()).statusCode).toBe(502);
});
