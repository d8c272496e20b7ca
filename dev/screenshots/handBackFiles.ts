import { berlinDay, dayAfter } from '../../app/src/rules/berlin';
import {
  addSheetEntries,
  deleteSheetEntry,
  saveSheetEntry,
} from '../../app/src/storage/work/serviceSheets';
import { anEmptyStore } from '../../app/tests/fixtures/backup';
import { aBoltEntry } from '../../app/tests/fixtures/boltEntry';
import { aFindingInput } from '../../app/tests/fixtures/findingInput';
import { check, record } from '../../app/tests/fixtures/findingStory';
import { handOver } from '../../app/tests/fixtures/handOver';
import { aJob } from '../../app/tests/fixtures/job';
import { aPart } from '../../app/tests/fixtures/part';
import { aTimeEntry } from '../../app/tests/fixtures/timeEntry';
import { aTurbine } from '../../app/tests/fixtures/turbine';

const day = berlinDay(new Date());
/** No directory has this turbine, so it counts as having left the register. */
const turbine = aTurbine({ id: 'SEE999999999999' });

const INSPECTION = aJob({
  id: 'inspection',
  turbine,
  title: 'Inspektion',
  date: dayAfter(day, -60),
  status: 'done',
  stateLeft: 'limited',
});
export const REPAIR = aJob({ id: 'repair', turbine, title: 'Getriebe abdichten', date: day });

const LEAK = aFindingInput({
  component: 'gearbox',
  description: 'Ölaustritt am Filter',
  dueDate: dayAfter(day, -7),
});
const CRACK = aFindingInput({
  id: 'crack',
  component: 'foundation',
  description: 'Riss in der Fuge',
});
const DRIVE = aTimeEntry({ id: 'drive', day, kind: 'travel', from: '06:30', to: '08:00' });
const JOINT = aBoltEntry({ joint: 'Turmflansch 2', calibratedUntil: dayAfter(day, -8) });

/**
 * Returns two hand-overs of the same jobs. The first has overlapping times, an expired calibration and a
 * wrong fix. In the second, the colleague has changed the findings and each list.
 */
export async function handBackFiles(): Promise<{ first: Buffer; corrected: Buffer }> {
  const phone = await anEmptyStore();
  const { workDb } = phone;
  const request = { jobIds: [INSPECTION.id, REPAIR.id] };

  await record(phone, INSPECTION, LEAK);
  await record(phone, REPAIR, CRACK);
  await check(phone, REPAIR, 'fixed');
  await addSheetEntries(workDb, REPAIR.id, 'times', [DRIVE, aTimeEntry({ day })]);
  await saveSheetEntry(workDb, REPAIR.id, 'parts', aPart());
  await saveSheetEntry(workDb, REPAIR.id, 'bolts', JOINT);
  const first = await handOver(phone, request);

  await record(phone, REPAIR, { ...CRACK, details: { ...CRACK.details, severity: 'major' } });
  await check(phone, REPAIR, null);
  await saveSheetEntry(workDb, REPAIR.id, 'times', { ...DRIVE, to: '07:30', distanceKm: 62 });
  await deleteSheetEntry(workDb, REPAIR.id, 'parts', aPart().id);
  await saveSheetEntry(workDb, REPAIR.id, 'bolts', { ...JOINT, movedBolts: [41] });

  return { first, corrected: await handOver(phone, request) };
}
