import { fireEvent, screen } from '@testing-library/react-native';

import { startFinding } from '../phone/findings';
import { tap, type } from '../phone/user';
import { failWrites, goToJob, openJob } from '../phone/work';

test('a finding outlives an app that is killed right after the last letter', async () => {
  const phone = await openJob();
  await startFinding();

  await fireEvent.changeText(screen.getByLabelText('Description'), 'Bearing noi');
  await phone.restartApp();
  await goToJob();
  await tap('Findings · 1 new');

  expect(screen.getByText('Bearing noi')).toBeVisible();
});

test('a finding opens again with all that was entered', async () => {
  await openJob();
  await startFinding();
  await tap('Component · Choose');
  await tap('Gearbox', 'radio');
  await type('Description', 'Oil leak');
  await tap('Major', 'radio');
  await type('Action', 'Replace the seal');
  await tap('Choose a day');
  await type('Calendar', '2027-02-26');
  await tap('Done');

  await tap('Oil leak · Gearbox · Major');

  expect(screen.getByLabelText('Action')).toHaveDisplayValue('Replace the seal');
  expect(screen.getByText('Fri, 26 Feb 2027')).toBeVisible();
});

test.each(['Done', 'Back'])('%s on an untouched form leaves no finding', async (button) => {
  await openJob();
  await startFinding();

  await tap(button);

  expect(screen.getByText('No findings recorded')).toBeVisible();
});

test('a new finding whose text is erased again leaves no finding', async () => {
  await openJob();
  await startFinding();
  await type('Description', 'x');

  await type('Description', '');
  await tap('Back');

  expect(screen.getByText('No findings recorded')).toBeVisible();
});

test('Done asks for a missing description', async () => {
  await openJob();
  await startFinding();
  await tap('Major', 'radio');

  await tap('Done');

  expect(screen.getByText('Describe the finding.')).toBeVisible();
});

test('a finding that could not be saved is saved by Retry', async () => {
  const phone = await openJob();
  await startFinding();
  const allowWrites = failWrites(phone);
  await type('Description', 'Oil leak');
  allowWrites();

  await tap('Retry');
  await tap('Back');

  expect(screen.getByText('Oil leak')).toBeVisible();
});

test('a finding that could not be saved stays in its form unless the user discards it', async () => {
  const phone = await openJob();
  await startFinding();
  failWrites(phone);
  await type('Description', 'Oil leak');
  phone.dialogs.userConfirms = false;

  await tap('Back');

  expect(screen.getByDisplayValue('Oil leak')).toBeVisible();
});

test('a finding can be deleted', async () => {
  await openJob();
  await startFinding();
  await type('Description', 'Oil leak');
  await tap('Done');
  await tap(/^Oil leak/);

  await tap('Delete finding');

  expect(screen.getByText('No findings recorded')).toBeVisible();
});

test('a photo taken in the form belongs to the finding', async () => {
  await openJob();
  await startFinding();
  await tap('Major', 'radio');

  await tap('Camera');
  await tap('Back');
  await tap('Back');

  expect(screen.getByRole('button', { name: 'Photo 1 · Major finding' })).toBeVisible();
});

test('any photo of the job can be chosen for a finding', async () => {
  await openJob({ photos: [{ caption: 'Door' }, { caption: 'Filter' }] });
  await startFinding();

  await tap('Choose photos');
  await tap('Photo 2 · Filter', 'checkbox');
  await tap('Back');
  await tap('Back');

  expect(screen.getByRole('button', { name: /Minor finding/ })).toHaveAccessibleName(/Filter/);
});

test('a finding made from a photo takes its caption, and Done saves it', async () => {
  await openJob({ photos: [{ caption: 'Rust on bolt 41' }] });
  await tap(/^Photo 1/);

  await tap('Add finding');
  await tap('Done');

  expect(screen.getByRole('button', { name: 'Rust on bolt 41 · Minor' })).toBeVisible();
});

test('the job that made a finding can fix it on the spot', async () => {
  await openJob();
  await startFinding();
  await type('Description', 'Bolt 41 moved');

  await tap(/Fixed in this job/, 'checkbox');
  await tap('Done');

  expect(screen.getByText('New in this job · 1')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Bolt 41 moved · Minor · Fixed' })).toBeVisible();
});

test('a form shows what was changed in the same finding by way of its photo', async () => {
  await openJob();
  await startFinding();
  await type('Description', 'Oil leak');
  await tap('Camera');
  await tap('Photo 1');
  await tap(/^Oil leak/);

  await type('Description', 'Oil drips');
  await tap('Back');
  await tap('Back');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Oil drips');
});
