import { readFindingPage } from './findingPage';
import { foundInJanuary, JANUARY } from '../../../../tests/fixtures/findingStory';
import { handOver } from '../../../../tests/fixtures/handOver';
import { storeOpenFinding } from '../../../../tests/fixtures/openFinding';
import { aTurbine } from '../../../../tests/fixtures/turbine';
import { DamagedRecordError } from '../../../rules/damage';

async function withDamagedTurbine(json: string) {
  const phone = await foundInJanuary();
  await phone.workDb.transaction((transaction) =>
    transaction.runAsync('UPDATE findings SET turbine = ?', [json]),
  );

  return phone;
}

test.each(['{"id', '{}'])(
  'a finding whose turbine reads %s is listed by its register number, beside the others',
  async (json) => {
    const { workDb } = await withDamagedTurbine(json);
    const turbine = aTurbine({ id: 'other', windFarm: 'Ahorn' });
    await storeOpenFinding(workDb, 'rust', { job: { turbine }, dueDate: '2027-01-01' });

    const { farms } = await readFindingPage(workDb, JANUARY.date);

    expect(farms).toMatchObject([
      { site: 'Ahorn', findings: [{ id: 'rust' }] },
      { site: JANUARY.turbine.id, findings: [{ turbine: { name: JANUARY.turbine.id } }] },
    ]);
  },
);

test('a job is not handed over without a finding whose turbine is damaged', async () => {
  const phone = await withDamagedTurbine('{}');

  await expect(handOver(phone, { jobIds: [JANUARY.id] })).rejects.toThrow(DamagedRecordError);
});
