import { expect, test } from 'vitest';

import { readFeed } from './readFeed.ts';
import { ATOM_FEED, RDF_FEED, rssFeed } from '../../tests/fixtures/feeds.ts';

const read = (xml: string) => readFeed(xml, 'https://news.example/feed');
const publishedAt = '2027-01-05T08:30:00.000Z';

test('an RSS item is read', () => {
  expect(read(rssFeed([{ title: 'Repowering' }]))).toMatchObject([
    {
      title: 'Repowering',
      source: 'Windpost',
      publishedAt,
      summary: null,
      url: 'https://news.example/Repowering',
    },
  ]);
});

test('an Atom entry is read', () => {
  expect(read(ATOM_FEED)).toMatchObject([
    {
      title: 'Spalt <b & >0,2 mm',
      source: 'Rotorblatt',
      publishedAt,
      summary: 'Größer als gedacht',
      url: 'https://news.example/spalt',
    },
  ]);
});

test('an RDF item is read', () => {
  expect(read(RDF_FEED)).toMatchObject([{ title: 'Netzausbau', source: 'Netzblatt', publishedAt }]);
});

test('a feed may be empty', () => {
  expect(read(rssFeed([]))).toEqual([]);
});

test.each([
  [
    '<b>Wind</b> &amp; <a href="https://a.example">Sonne</a> <img src="x" alt="Foto">',
    'Wind & Sonne',
  ],
  [
    '<script>alert(1)</script><style>p{}</style><h2>Wetter</h2>B&ouml;en&nbsp;im\nNorden',
    'Böen im Norden',
  ],
  [
    '<p><img src="x"></p><p>The story.</p><p>The post appeared first on Windpost.</p>',
    'The story.',
  ],
  ['<span>Story</span> <span>Mon, 01/04/2027 - 10:00</span><p>The story.</p>', 'The story.'],
  ['Bei P<Pmax drosseln', 'Bei P<Pmax drosseln'],
])('the summary %j reads %j', (description, summary) => {
  expect(read(rssFeed([{ description }]))).toMatchObject([{ summary }]);
});

test('a long summary ends after a whole word', () => {
  const description = 'Windenergie '.repeat(50);

  expect(read(rssFeed([{ description }]))[0]?.summary).toBe(
    `${'Windenergie '.repeat(15)}Windenergie…`,
  );
});

test.each(['javascript:alert(1)', 'data:text/html,x', 'ftp://news.example/a', ''])(
  'an item that links to %j is left out',
  (link) => {
    expect(read(rssFeed([{ link }]))).toEqual([]);
  },
);

test.each([
  ['Tue, 5 Jan 2027 08:30:00 GMT', publishedAt],
  ['Tue, 05 Jan 2027 09:30:00 CET', publishedAt],
  ['05.01.2027', null],
  ['', null],
])('the date %j is %j', (date, time) => {
  expect(read(rssFeed([{ date }]))).toMatchObject([{ publishedAt: time }]);
});
