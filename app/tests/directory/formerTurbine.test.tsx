import { screen } from '@testing-library/react-native';

import { syncWith } from '../fixtures/directory';
import { aTurbine, PLANNED_VESTAS } from '../fixtures/turbine';
import { southOfTurbine } from '../phone/TestLocation';
import { openApp } from '../phone/TestPhone';
import { openTurbine, tap, type } from '../phone/user';
import { openJob } from '../phone/work';

async function noteAndLeaveRegister() {
  const phone = await openApp([aTurbine()]);
  await openTurbine();
  await tap(/^Add site notes/);
  await type('Access', 'Gate 3');

  phone.server.publish([PLANNED_VESTAS]);
  await syncWith(phone.server, phone.databases.directoryDb);
  await phone.restartApp();
  return phone;
}

async function openFromTools() {
  await tap('Tools', 'tab');
  await tap(/^Site notes/);
  await tap(/^WEA 07.*No longer in the register/);
}

test('the notes of a turbine that has left the register can be edited from Tools', async () => {
  await noteAndLeaveRegister();
  await openFromTools();

  await tap('Edit site notes');

  expect(screen.getByLabelText('Access')).toHaveDisplayValue('Gate 3');
});

test('a turbine that has left the register still fills the emergency card', async () => {
  await noteAndLeaveRegister();
  await openFromTools();

  await tap('Emergency card');

  expect(screen.getAllByText('Itzehoe')).not.toHaveLength(0);
});

test('at a noted turbine that has left the register, the card offers it', async () => {
  const phone = await noteAndLeaveRegister();
  phone.location.position = southOfTurbine(20);
  await tap('Emergency card');

  await tap(/^WEA 07/);

  expect(screen.getByText('Gate 3')).toBeVisible();
});

test('a turbine that only a job still knows has site notes', async () => {
  await openJob({ job: { turbine: aTurbine({ id: 'gone', name: 'Alt 1' }) } });

  await tap(/^Alt 1/, 'link');

  expect(screen.getByRole('button', { name: /^Add site notes/ })).toBeVisible();
});
