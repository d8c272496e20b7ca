import { fireEvent, screen } from '@testing-library/react-native';
import type { Turbine } from '@turmlog/contract';

import { findSiteNotes, saveSiteNote } from '../../src/storage/work/siteNotes';
import { syncWith } from '../fixtures/directory';
import { aTurbine, PLANNED_VESTAS } from '../fixtures/turbine';
import { MORNING } from '../fixtures/weather';
import { aPhone, openApp } from '../phone/TestPhone';
import { openTurbine, tap, type } from '../phone/user';
import { failWrites } from '../phone/work';

async function note(label: string, text: string) {
  const phone = await openApp([
    aTurbine(),
    aTurbine({ id: 'other', name: 'Other', windFarm: 'WP Nord-Feld' }),
  ]);
  await openTurbine();
  await tap(/^Add site notes/);
  await type(label, text);

  return phone;
}

test('a note outlives an app that is killed right after the last letter', async () => {
  const phone = await note('Tower ID', 'V 24810');

  await fireEvent.changeText(screen.getByLabelText('Tower ID'), 'V 248107');
  await phone.restartApp();
  await openTurbine();

  expect(screen.getByText('V 248107')).toBeVisible();
});

test('a note outlives its turbine leaving the register and coming back', async () => {
  const { server, databases } = await note('Access', 'Gate 3');

  for (const turbines of [[], [aTurbine()]]) {
    server.publish(turbines);
    await syncWith(server, databases.directoryDb);
  }

  expect(await findSiteNotes(databases.workDb, aTurbine().id)).toMatchObject({ access: 'Gate 3' });
});

test('a tower ID is on no other turbine', async () => {
  const phone = await note('Tower ID', 'V 248107');

  await phone.restartApp();
  await openTurbine('Other');

  expect(screen.queryByText('V 248107')).toBeNull();
});

test.each([
  ['Control room’s number', '040 66969 210'],
  ['Access', 'Gate 3'],
])('"%s" shows on a turbine of the same farm as the neighbour’s', async (label, text) => {
  const phone = await note(label, text);

  await phone.restartApp();
  await openTurbine('Other');

  expect(screen.getByText(`${label} · Noted at WEA 07 in the same farm`)).toBeVisible();
  expect(screen.getByText(text)).toBeVisible();
});

test('the control room is called from the turbine', async () => {
  const phone = await note('Control room’s number', '040/66969-210');
  await tap('Done');

  await tap('Call control room');

  expect(phone.links.dial).toHaveBeenCalledWith('+494066969210');
});

test('a note that could not be saved is saved by Retry', async () => {
  const phone = await note('Access', 'Gate');
  const allowWrites = failWrites(phone);
  await type('Access', 'Gate 3');
  allowWrites();

  await tap('Retry');
  await tap('Done');

  expect(screen.getByText('Gate 3')).toBeVisible();
});

async function openList({ inDirectory, noted }: { inDirectory: Turbine[]; noted: Turbine[] }) {
  const phone = await aPhone(inDirectory);
  for (const { id } of noted) {
    await saveSiteNote(phone.databases.workDb, {
      turbineId: id,
      field: 'access',
      text: 'Gate 3',
      updatedAt: MORNING.toISOString(),
    });
  }

  await phone.openApp();
  await tap('Tools', 'tab');
  await tap(/^Site notes/);
}

test('the notes of a turbine that this phone never knew open under its register number', async () => {
  await openList({ inDirectory: [PLANNED_VESTAS], noted: [aTurbine({ id: 'SEE900000000009' })] });

  await tap(/^SEE900000000009/);

  expect(screen.getByLabelText('Access')).toHaveDisplayValue('Gate 3');
});

test('two noted turbines with one label are told apart', async () => {
  const twins = [aTurbine(), aTurbine({ id: 'SEE900000000008', municipality: 'Wilster' })];

  await openList({ inDirectory: twins, noted: twins });

  expect(screen.getByRole('button', { name: /^WEA 07.*Itzehoe/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /^WEA 07.*Wilster/ })).toBeVisible();
});
