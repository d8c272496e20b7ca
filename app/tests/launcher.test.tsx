import { render, screen } from '@testing-library/react-native';

import { Launcher } from '../src/Launcher';
import { settle, tap } from './phone/user';

async function launchOnFullDisk() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const openServices = jest.fn(() => Promise.reject(new Error('disk is full')));
  await render(<Launcher openServices={openServices} />);
  await settle();

  return openServices;
}

test('a start that fails says so instead of staying on the splash screen', async () => {
  await launchOnFullDisk();

  expect(screen.getByText(/^Turmlog (could not start|konnte nicht starten)$/)).toBeVisible();
});

test('a start that failed can be tried again', async () => {
  const openServices = await launchOnFullDisk();

  await tap(/Retry|Erneut/);

  expect(openServices).toHaveBeenCalledTimes(2);
});
