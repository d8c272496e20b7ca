import { screen } from '@testing-library/react-native';
import type { Turbine } from '@turmlog/contract';

import { aTurbine, PLANNED_VESTAS } from './fixtures/turbine';
import { MORNING } from './fixtures/weather';
import { aPhone } from './phone/TestPhone';
import { tap } from './phone/user';
import { saveSiteNote } from '../src/storage/work/siteNotes';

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
