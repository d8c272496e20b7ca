import { watchConnection } from './connection';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: () => Promise.resolve({ isConnected: false }),
  addNetworkStateListener: () => ({ remove: () => undefined }),
}));

test('a phone that starts offline is reported so, although nothing has changed', async () => {
  const firstReport = new Promise((resolve) => watchConnection(resolve));

  expect(await firstReport).toBe(false);
});
