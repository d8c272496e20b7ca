import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwakeDuring } from './keepAwake';

jest.mock('expo-keep-awake');

/** iOS and Android stay awake while any tag is active. */
const activeTags = new Set<string | undefined>();

beforeEach(() => {
  activeTags.clear();
  jest
    .mocked(activateKeepAwakeAsync)
    .mockImplementation((tag) => Promise.resolve(void activeTags.add(tag)));
  jest
    .mocked(deactivateKeepAwake)
    .mockImplementation((tag) => Promise.resolve(void activeTags.delete(tag)));
});

test('the phone stays awake for one piece of work when another has ended', async () => {
  const isAwake = await keepAwakeDuring(async () => {
    await keepAwakeDuring(() => Promise.resolve());
    return activeTags.size > 0;
  });

  expect(isAwake).toBe(true);
});

test('the phone may lock again after work that failed', async () => {
  await keepAwakeDuring(() => Promise.reject(new Error('Disk full'))).catch(() => undefined);

  expect(activeTags.size).toBe(0);
});

test('work that ends while Android has no window still counts as done', async () => {
  jest.mocked(deactivateKeepAwake).mockRejectedValue(new Error('No current activity'));

  expect(await keepAwakeDuring(() => Promise.resolve('done'))).toBe('done');
});
