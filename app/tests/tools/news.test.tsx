import { screen } from '@testing-library/react-native';
import type { NewsItem } from '@turmlog/contract';

import { openApp, type TestPhone } from '../phone/TestPhone';
import { pullToRefresh, tap, waitMinutes } from '../phone/user';

const STORY: NewsItem = {
  id: '1',
  title: 'Höhenretter üben <b> & mehr',
  source: 'Windpost',
  publishedAt: '2027-01-04T23:30:00.000Z',
  summary: 'Drei Landkreise machten mit.',
  url: 'https://news.example/1',
};

async function openNews() {
  const phone = await openApp();
  phone.server.news = [STORY];
  await tap('Tools', 'tab');
  phone.server.news = [{ ...STORY, title: 'A newer story' }];

  return phone;
}

async function comeBackAfter(minutes: number, phone: TestPhone) {
  await phone.restartApp();
  await waitMinutes(minutes);
  await tap('Tools', 'tab');
}

test('an item shows its source, German day, title and summary', async () => {
  await openNews();

  expect(screen.getByRole('link')).toHaveTextContent(
    `Windpost · 5 Jan 2027${STORY.title}${STORY.summary}`,
  );
});

test('a tap opens the in-app browser', async () => {
  const phone = await openNews();

  await tap(/Höhenretter/, 'link');

  expect(phone.links.openWebPage).toHaveBeenCalledWith(STORY.url);
});

test('the news is cached for 6 hours', async () => {
  await comeBackAfter(355, await openNews());

  expect(screen.getByText(STORY.title)).toBeVisible();
});

test('after 6 hours the news is fetched again', async () => {
  await comeBackAfter(365, await openNews());

  expect(screen.getByText('A newer story')).toBeVisible();
});

test('a pull fetches the news at once', async () => {
  await openNews();

  await pullToRefresh();

  expect(screen.getByText('A newer story')).toBeVisible();
});

test('an empty response keeps the cached news', async () => {
  const phone = await openNews();
  phone.server.news = [];

  await pullToRefresh();

  expect(screen.getByText(STORY.title)).toBeVisible();
});

test.each(['none', 'hanging'] as const)(
  'with the signal %s, old news shows with its age',
  async (signal) => {
    const phone = await openNews();
    phone.server.signal = signal;

    await comeBackAfter(8 * 60 + 5, phone);

    expect(screen.getByText(STORY.title)).toBeVisible();
    expect(screen.getByText('Updated: 8 h ago')).toBeVisible();
  },
);

test('a refresh that fails says so', async () => {
  const phone = await openNews();
  await phone.setSignal('none');

  await tap('Refresh the news');

  expect(screen.getByText('The news could not be refreshed.')).toBeVisible();
});

test('offline with nothing cached, the screen says "No news yet"', async () => {
  const phone = await openApp();
  await phone.setSignal('none');

  await tap('Tools', 'tab');

  expect(screen.getByText('No news yet')).toBeVisible();
});

test('the news loads by itself when the signal returns', async () => {
  const phone = await openApp();
  phone.server.news = [STORY];
  await phone.setSignal('none');
  await tap('Tools', 'tab');

  await phone.setSignal('good');

  expect(screen.getByText(STORY.title)).toBeVisible();
});
