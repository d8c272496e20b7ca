import { screen } from '@testing-library/react-native';

import { listWrenches } from '../../src/storage/work/wrenches';
import { aWrench } from '../fixtures/wrench';
import { goToTorque, openTorque } from '../phone/torque';
import { tap, tapTwice, type } from '../phone/user';
import { failWrites } from '../phone/work';

const REQUIRED = 'Required torque at the bolt';
const LARGE_WRENCH = aWrench({
  id: 'wrench-2',
  name: 'HS 10',
  pressureUnit: 'psi',
  chart: [
    { pressure: 1500, torque: 2400 },
    { pressure: 2000, torque: 3200 },
  ],
});

async function typeWrench(name = 'HS 3') {
  await tap('Add wrench');
  await type('Name', name);
  await type('Pressure, row 1', '300');
  await type('Torque, row 1', '2310');
  await type('Pressure, row 2', '400');
  await type('Torque, row 2', '3090');
}

test('a wrench that was saved before a restart needs 363 bar for 2800 Nm', async () => {
  const phone = await openTorque('Hydraulic');
  await typeWrench();
  await tap('Save wrench');
  await phone.restartApp();
  await goToTorque('Hydraulic');

  await type(REQUIRED, '2800');

  expect(screen.getByLabelText('Set pump to: 363 bar')).toBeVisible();
});

test('a torque beyond the chart is refused with the chart’s range', async () => {
  await openTorque('Hydraulic', [aWrench()]);

  await type(REQUIRED, '3200');

  expect(screen.getByText('This wrench’s chart covers only 2310 to 3090 Nm.')).toBeVisible();
  expect(screen.getByLabelText('Set pump to: – bar')).toBeVisible();
});

test('among several wrenches none is assumed', async () => {
  await openTorque('Hydraulic', [aWrench(), LARGE_WRENCH]);

  await type(REQUIRED, '2800');

  expect(screen.getByLabelText('Set pump to: – bar')).toBeVisible();
});

test('the chosen wrench’s chart gives the pressure, in its own unit', async () => {
  await openTorque('Hydraulic', [aWrench(), LARGE_WRENCH]);
  await type(REQUIRED, '2800');

  await tap(/^HS 10/, 'radio');

  expect(screen.getByLabelText('Set pump to: 1750 psi')).toBeVisible();
});

test('editing another wrench leaves the chosen one chosen', async () => {
  await openTorque('Hydraulic', [aWrench(), LARGE_WRENCH]);
  await tap(/^HS 3/, 'radio');

  await tap('Edit HS 10');
  await tap('Save wrench');

  expect(screen.getByRole('radio', { name: /^HS 3/ })).toBeChecked();
});

test('an added row extends the chart', async () => {
  await openTorque('Hydraulic', [aWrench()]);
  await tap('Edit HS 3');

  await tap('Add row');
  await type('Pressure, row 3', '500');
  await type('Torque, row 3', '3870');
  await tap('Save wrench');

  expect(screen.getByRole('radio', { name: 'HS 3 · 2310 to 3870 Nm' })).toBeVisible();
});

test('removing a row keeps the others as typed', async () => {
  await openTorque('Hydraulic', [aWrench()]);
  await tap('Edit HS 3');

  await tap('Remove row 1');

  expect(screen.getByLabelText('Torque, row 1')).toHaveDisplayValue('3090');
});

test('a chart of one row is not saved', async () => {
  await openTorque('Hydraulic');
  await typeWrench();
  await tap('Remove row 2');

  await tap('Save wrench');

  expect(screen.getByText('The chart needs at least two rows.')).toBeVisible();
});

test('a bad row is explained, and stays as typed', async () => {
  await openTorque('Hydraulic');
  await typeWrench();
  await type('Torque, row 2', '3.090');

  await tap('Save wrench');

  expect(screen.getByText(/^Do you mean 3\.09 or 3090\?/)).toBeVisible();
  expect(screen.getByLabelText('Torque, row 2')).toHaveDisplayValue('3.090');
});

test.each([
  [' ', 'Give the wrench a name.'],
  ['x'.repeat(61), 'Use at most 60 characters.'],
  [' hs  10', 'Another wrench has this name. Add the serial number.'],
])('the name %j is refused', async (name, error) => {
  await openTorque('Hydraulic', [LARGE_WRENCH]);
  await typeWrench(name);

  await tap('Save wrench');

  expect(screen.getByText(error)).toBeVisible();
});

test('tapping Save twice makes one wrench', async () => {
  const phone = await openTorque('Hydraulic');
  await typeWrench();

  await tapTwice('Save wrench');

  expect(await listWrenches(phone.databases.workDb)).toHaveLength(1);
});

test('a failed save says so and keeps the form', async () => {
  const phone = await openTorque('Hydraulic');
  await typeWrench();
  failWrites(phone);

  await tap('Save wrench');

  expect(screen.getByText(/^That could not be saved/)).toBeVisible();
  expect(screen.getByLabelText('Torque, row 2')).toHaveDisplayValue('3090');
});

test('a typed chart is not left without a question', async () => {
  const phone = await openTorque('Hydraulic');
  await typeWrench();
  phone.dialogs.userConfirms = false;

  await tap('Back');

  expect(screen.getByLabelText('Torque, row 2')).toHaveDisplayValue('3090');
});

test('a wrench can be deleted', async () => {
  await openTorque('Hydraulic', [aWrench()]);
  await tap('Edit HS 3');

  await tap('Delete wrench');

  expect(screen.getByText('Add a wrench with its pressure chart.')).toBeVisible();
});

test('a new wrench is the chosen one once it is saved', async () => {
  await openTorque('Hydraulic', [aWrench(), LARGE_WRENCH]);
  await tap(/^HS 10/, 'radio');

  await typeWrench('HS 5');
  await tap('Save wrench');

  expect(screen.getByRole('radio', { name: /^HS 5/ })).toBeChecked();
});

test('deleting the chosen wrench gives no pressure from the one that is left', async () => {
  await openTorque('Hydraulic', [aWrench(), LARGE_WRENCH]);
  await type(REQUIRED, '2800');
  await tap(/^HS 3/, 'radio');

  await tap('Edit HS 3');
  await tap('Delete wrench');

  expect(screen.getByLabelText('Set pump to: – bar')).toBeVisible();
});

test('a row with swapped digits is questioned before it is saved', async () => {
  const phone = await openTorque('Hydraulic');
  phone.dialogs.userConfirms = false;
  await typeWrench();
  await tap('Add row');
  await type('Pressure, row 3', '700');
  await type('Torque, row 3', '4500');

  await tap('Save wrench');

  expect(phone.dialogs.shown).toEqual([expect.stringContaining('Is 4500 Nm right for 700 bar?')]);
  expect(await listWrenches(phone.databases.workDb)).toEqual([]);
});

test('a tap settles an ambiguous torque', async () => {
  await openTorque('Hydraulic', [aWrench()]);
  await type(REQUIRED, '2.800');

  await tap('2800');

  expect(screen.getByLabelText('Set pump to: 363 bar')).toBeVisible();
});
