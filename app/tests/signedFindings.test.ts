import { anEmptyStore, EVENING, restore, type Store } from './fixtures/backup';
import { aFindingInput } from './fixtures/findingInput';
import { check, FEBRUARY, foundInJanuary, JANUARY, MARCH, record } from './fixtures/findingStory';
import { handOver } from './fixtures/handOver';
import { aPhoto } from './fixtures/job';
import { reportText } from './fixtures/reportText';
import { signJob } from './fixtures/signature';
import { findingsAsSigned } from '../src/rules/signatures';
import { addJob, changeJob, deleteJob, readWholeJob } from '../src/storage/work/jobs';
import { addPhoto } from '../src/storage/work/photos';

const TECHNICIAN = { jobId: MARCH.id, role: 'technician', name: 'Sina Signer' } as const;
const CUSTOMER = { jobId: MARCH.id, role: 'customer', name: 'Karl Kunde' } as const;
const LEAK = aFindingInput({ id: 'leak', description: 'Oil leak' });

let phone: Store;

beforeEach(async () => {
  phone = await foundInJanuary();
  await addJob(phone.workDb, MARCH);
});

const rewordInJanuary = () =>
  record(phone, JANUARY, aFindingInput({ description: 'Main bearing' }));
const handOverMarch = (from: Store) => handOver(from, { jobIds: [MARCH.id] });

async function aColleagueWithMarch(): Promise<Store> {
  const colleague = await anEmptyStore();
  await restore(colleague, await handOverMarch(phone));

  return colleague;
}

test.each([
  ['rewords its finding', rewordInJanuary],
  ['fixes the finding', () => check(phone, FEBRUARY, 'fixed')],
  ['gains a finding', () => record(phone, FEBRUARY, LEAK)],
  ['is deleted', () => deleteJob(phone, JANUARY.id)],
])('a signed report reads the same after an earlier job %s', async (_name, change) => {
  await signJob(phone.workDb, CUSTOMER);
  const signed = await reportText(phone, MARCH);

  await change();

  expect(await reportText(phone, MARCH)).toBe(signed);
});

test('a signed report keeps the day since which a finding has been there', async () => {
  await check(phone, MARCH, 'stillThere');
  await signJob(phone.workDb, CUSTOMER);

  await changeJob(phone.workDb, JANUARY.id, { date: '2027-01-04' }, EVENING);

  expect(await reportText(phone, MARCH)).toContain('Still there since 7 Jan 2027');
});

test('a report that a colleague signed reads the same on a phone with more findings', async () => {
  const colleague = await aColleagueWithMarch();
  await signJob(colleague.workDb, CUSTOMER);
  await record(phone, FEBRUARY, LEAK);

  await restore(phone, await handOverMarch(colleague));

  expect(await reportText(phone, MARCH)).toBe(await reportText(colleague, MARCH));
});

test('a second signature joins the first, although an earlier job has changed between them', async () => {
  await signJob(phone.workDb, CUSTOMER);
  await rewordInJanuary();

  await signJob(phone.workDb, TECHNICIAN);

  expect(await reportText(phone, MARCH)).toMatch(/Bearing noise.*Sina Signer.*Karl Kunde/);
});

test('a signature that is drawn after both were cleared is printed under the current findings', async () => {
  await signJob(phone.workDb, TECHNICIAN);
  await signJob(phone.workDb, CUSTOMER);
  await rewordInJanuary();
  await signJob(phone.workDb, { ...TECHNICIAN, strokes: [] });
  await signJob(phone.workDb, { ...CUSTOMER, strokes: [] });

  await signJob(phone.workDb, CUSTOMER);

  expect(await reportText(phone, MARCH)).toMatch(/Main bearing.*Karl Kunde/);
});

test('of two phones’ signatures under different findings, only the customer’s is printed', async () => {
  const colleague = await aColleagueWithMarch();
  await signJob(colleague.workDb, CUSTOMER);
  await rewordInJanuary();
  await signJob(phone.workDb, TECHNICIAN);

  await restore(phone, await handOverMarch(colleague));

  const text = await reportText(phone, MARCH);
  expect(text).toMatch(/Bearing noise.*Karl Kunde/);
  expect(text).not.toContain('Sina Signer');
});

test('a report whose signature is outdated has the findings as they are now', async () => {
  await signJob(phone.workDb, CUSTOMER);
  await rewordInJanuary();

  await changeJob(phone.workDb, MARCH.id, { notes: 'Two more hours' }, EVENING);

  expect(await reportText(phone, MARCH)).toContain('Main bearing');
});

test('a report whose only signature has no name has the findings as they are now', async () => {
  await signJob(phone.workDb, { ...TECHNICIAN, name: '' });

  await record(phone, FEBRUARY, LEAK);

  expect(await reportText(phone, MARCH)).toContain('Oil leak');
});

test('a signature that was saved without its findings is printed under the current ones', async () => {
  await signJob(phone.workDb, { ...CUSTOMER, signedFindings: null });

  expect(await reportText(phone, MARCH)).toMatch(/Bearing noise.*Karl Kunde/);
});

test('a signed finding refers to a photo that was added afterwards', async () => {
  await record(phone, MARCH);
  await signJob(phone.workDb, CUSTOMER);

  await addPhoto(
    phone,
    aPhoto({ id: 'late', jobId: MARCH.id }),
    phone.files.writeTemporary('jpeg'),
  );
  await record(phone, MARCH, aFindingInput({ photoIds: ['late'] }));

  const findings = findingsAsSigned(await readWholeJob(phone.workDb, MARCH.id));
  expect(findings).toMatchObject([{ photoIds: ['late'] }]);
});
