import { screen } from '@testing-library/react-native';

import { listWrenches } from '../../src/storage/work/wrenches';
import { aWrench } from '../fixtures/wrench';
import { openTorque } from '../phone/torque';
import { tap, type } from '../phone/user';

test('a wrench is saved with its calibration date', async () => {
  const phone = await openTorque('Hydraulic', [aWrench()]);
  await tap('Edit HS 3');
  await tap('Choose a day');
  await type('Calendar', '2027-06-30');

  await tap('Save wrench');

  expect(await listWrenches(phone.databases.workDb)).toMatchObject([
    { calibratedUntil: '2027-06-30' },
  ]);
});

test('the converter says that the chosen wrench’s calibration has expired', async () => {
  await openTorque('Hydraulic', [aWrench({ calibratedUntil: '2026-06-30' })]);

  expect(screen.getByText(/^Calibration expired on 30/)).toBeVisible();
});
