import { screen } from '@testing-library/react-native';

import { readSettings } from '../../src/rules/settings';
import { startLmraDraft } from '../../src/storage/work/lmraDrafts';
import { aFullStore, backUp } from '../fixtures/backup';
import { aJob } from '../fixtures/job';
import { aForm, anLmra, DRAFT_STARTED_AT, storeLmra } from '../fixtures/lmra';
import { openApp, type TestPhone } from '../phone/TestPhone';
import { goToTorque } from '../phone/torque';
import { anotherPhoneWithJob, goToOffer, openOffer, restoreAndGoToJobs } from '../phone/twoPhones';
import { openTurbine, tap, tapTwice } from '../phone/user';
import { aPhoneWithJob } from '../phone/work';

const draft = { form: aForm(), touchedAt: DRAFT_STARTED_AT };

test('a draft that is left out is named even when nothing else is new', async () => {
  const other = await anotherPhoneWithJob();
  await startLmraDraft(other.workDb, aJob().id, draft);

  await openOffer(await aPhoneWithJob({ lmras: [anLmra()] }), await backUp(other));

  expect(screen.getByLabelText('Unfinished LMRAs that you have since locked · 1')).toBeVisible();
});

test('the offer says that a draft will be replaced by its LMRA', async () => {
  const phone = await aPhoneWithJob();
  const other = await anotherPhoneWithJob();
  await startLmraDraft(phone.databases.workDb, aJob().id, draft);
  await storeLmra(other.workDb, anLmra());

  await openOffer(phone, await backUp(other));

  expect(screen.getByText('Will be replaced by the finished version')).toBeVisible();
});

test('a double tap on Restore does not skip the outcome', async () => {
  const other = await anotherPhoneWithJob({ notes: 'Bolt 14 cracked' });
  await openOffer(await aPhoneWithJob(), await backUp(other));

  await tapTwice('Restore');

  expect(screen.getByText('Your work is restored')).toBeVisible();
});

describe('when a ticked limit cannot be saved', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await aPhoneWithJob();
    await openOffer(
      phone,
      await backUp(await anotherPhoneWithJob(), readSettings({ windLimitMs: 9 })),
    );
    await tap(/^Wind limit/, 'checkbox');
    jest
      .spyOn(phone.preferences, 'setItem')
      .mockRejectedValueOnce(new Error('database or disk is full'));
    await tap('Restore');
  });

  test('the screen names it in place of a success', () => {
    expect(screen.getByText(/until the app is closed: Wind limit/)).toBeVisible();
    expect(screen.queryByText('Your work is restored')).toBeNull();
  });

  test('Retry saves it for good', async () => {
    await tap('Retry');
    await phone.restartApp();
    await tap('Jobs', 'tab');
    await tap('Settings');

    expect(screen.getByLabelText('Wind limit')).toHaveDisplayValue('9');
  });
});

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
