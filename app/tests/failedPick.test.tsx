import { screen } from '@testing-library/react-native';

import { openApp } from './phone/TestPhone';
import { tap } from './phone/user';

test('a backup that the file picker cannot open is reported', async () => {
  const phone = await openApp();
  phone.files.pick = () => Promise.reject(new Error('Failed to read the selected document'));
  await tap('Settings');
  await tap(/^Restore a backup/);

  await tap('Choose a file');

  expect(await screen.findByText(/The file could not be opened/)).toBeVisible();
});
