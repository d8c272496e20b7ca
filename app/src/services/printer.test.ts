import { printToFileAsync } from 'expo-print';

import { printer } from './printer';

jest.mock('expo-print');

const nativePrint = jest.mocked(printToFileAsync);

beforeEach(() => {
  nativePrint.mockReset().mockResolvedValue({ uri: 'file:///cache/1.pdf', numberOfPages: 1 });
});

test('the paper is A4, not the default US Letter', async () => {
  await printer.print('<p>Report</p>');

  expect(nativePrint.mock.lastCall?.[0]).toMatchObject({ width: 595, height: 842 });
});

test('a print waits for the one before it', async () => {
  nativePrint.mockReturnValueOnce(new Promise(() => undefined));

  void Promise.allSettled([printer.print('first'), printer.print('second')]);
  await jest.advanceTimersByTimeAsync(1000);

  expect(nativePrint).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
});

test('a print that never answers fails, and frees the printer', async () => {
  nativePrint.mockReturnValueOnce(new Promise(() => undefined));

  const prints = Promise.allSettled([printer.print('first'), printer.print('second')]);
  await jest.runAllTimersAsync();

  expect(await prints).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});
