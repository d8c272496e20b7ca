import { screen } from '@testing-library/react-native';

import { aFullStore, backUp } from './fixtures/backup';
import { openApp } from './phone/TestPhone';
import { goToTorque } from './phone/torque';
import { goToOffer, restoreAndGoToJobs } from './phone/twoPhones';
import { openTurbine, tap } from './phone/user';

const goBack = () => tap('Back');

test.each([
  {
    what: 'favorite',
    visit: () => tap('Favorites', 'tab'),
    leave: () => tap('Map', 'tab'),
    text: /WEA 07/,
  },
  { what: 'site note', visit: () => openTurbine(), leave: goBack, text: 'Gate' },
  { what: 'wrench', visit: () => goToTorque('Hydraulic'), leave: goBack, text: 'HS 3' },
  { what: 'job', visit: () => openTurbine(), leave: goBack, text: 'Flange bolt check' },
])('a restored $what shows on a screen that was visited before', async ({ visit, leave, text }) => {
  const phone = await openApp();
  await visit();
  await leave();

  await goToOffer(phone, await backUp(await aFullStore()));
  await restoreAndGoToJobs();
  await visit();

  expect(screen.getAllByText(text)[0]).toBeVisible();
});

test('a restored logo shows in Settings at once', async () => {
  await goToOffer(await openApp(), await backUp(await aFullStore()));

  await tap('Restore');
  await tap('Done');

  expect(screen.getByRole('button', { name: 'Remove logo' })).toBeVisible();
});
