import { screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import { signJob } from '../fixtures/signature';
import { aPhone, type TestPhone } from '../phone/TestPhone';
import { tap, waitMinutes } from '../phone/user';
import { storeWork } from '../phone/work';

async function openSettingsWithJobs(count: number, title?: string) {
  const phone = await aPhone();
  phone.billing.setStatus('expired');
  for (let number = 1; number <= count; number++) {
    await storeWork(phone, {
      job: { id: String(number), title: title ?? `Job ${number}.` },
      photos: [{}],
    });
  }
  await phone.openApp();
  await tap('Jobs', 'tab');
  await tap('Settings');

  return phone;
}

/** Returns the text of each PDF in each zip that was shared. */
function sharedZips({ sharing, files }: TestPhone): string[][] {
  return sharing.shared.map((uri) =>
    Object.values(unzipSync(files.read(uri))).map((pdf) => strFromU8(pdf)),
  );
}

test('an expired user exports every job in one share of one zip', async () => {
  const phone = await openSettingsWithJobs(2);

  await tap(/^Export all jobs as PDFs/);

  expect(sharedZips(phone)).toEqual([
    [expect.stringContaining('Job 1.'), expect.stringContaining('Job 2.')],
  ]);
});

test('the export names a job whose signature is not printed', async () => {
  const phone = await openSettingsWithJobs(2);
  await signJob(phone.databases.workDb, { jobId: '2', name: '' });

  await tap(/^Export all/);

  expect(phone.dialogs.shown).toEqual([expect.stringMatching(/^1 report lacks.*\nJob 2\./)]);
});

test('a zip with an unprinted signature is not shared if the user cancels', async () => {
  const phone = await openSettingsWithJobs(2);
  await signJob(phone.databases.workDb, { jobId: '2', name: '' });
  phone.dialogs.userConfirms = false;

  await tap(/^Export all/);

  expect(phone.sharing.shared).toEqual([]);
});

test('jobs of the same name are all in the zip', async () => {
  const phone = await openSettingsWithJobs(3, 'Oil sample');

  await tap(/^Export all/);

  expect(sharedZips(phone)[0]).toHaveLength(3);
});

test('when one of 30 jobs fails, the other 29 are exported', async () => {
  const phone = await openSettingsWithJobs(30);
  phone.printer.failsOn = 'Job 17.';

  await tap(/^Export all/);

  expect(sharedZips(phone)[0]).toHaveLength(29);
});

test('a job that fails is named', async () => {
  const phone = await openSettingsWithJobs(3);
  phone.printer.failsOn = 'Job 2.';

  await tap(/^Export all/);

  expect(screen.getByText(/could not be created for: Job 2\. · WEA 07/)).toBeVisible();
});

test('when every job fails, no empty zip is shared', async () => {
  const phone = await openSettingsWithJobs(2);
  phone.printer.failsOn = 'Job';

  await tap(/^Export all/);

  expect(phone.sharing.shared).toEqual([]);
});

test('an export shows its progress', async () => {
  const phone = await openSettingsWithJobs(3);
  phone.printer.delayMillis = 40_000;
  await tap(/^Export all/);

  await waitMinutes(1);

  expect(screen.getByRole('progressbar', { name: '1 of 3 jobs' })).toBeVisible();
});

test.each(['Cancel', 'Back'])(
  'after %s, nothing is shared and nothing stays behind',
  async (button) => {
    const phone = await openSettingsWithJobs(3);
    phone.printer.delayMillis = 10_000;
    await tap(/^Export all/);

    await tap(button);
    await waitMinutes(1);

    expect([...phone.sharing.shared, ...phone.files.temporary]).toEqual([]);
  },
);

test('an export onto a full disk says so', async () => {
  const phone = await openSettingsWithJobs(1);
  phone.files.isFull = true;

  await tap(/^Export all/);

  expect(screen.getByText(/The export failed/)).toBeVisible();
});

test('an export without jobs says so', async () => {
  await openSettingsWithJobs(0);

  await tap(/^Export all/);

  expect(screen.getByText('There are no jobs to export.')).toBeVisible();
});

describe('an export that outgrows one zip', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await openSettingsWithJobs(3, 'Oil sample');
    phone.files.sizeOf = () => 1_500_000_000;
    await tap(/^Export all/);
  });

  test('says how many jobs are left', () => {
    expect(screen.getByText('1 job did not fit into this zip')).toBeVisible();
  });

  test('comes in several zips', async () => {
    await tap(/^Export the next zip/);

    expect(sharedZips(phone).map((pdfs) => pdfs.length)).toEqual([2, 1]);
  });

  test('can be unpacked into one folder, since no name is used twice', async () => {
    await tap(/^Export the next zip/);

    const names = phone.sharing.shared.flatMap((uri) =>
      Object.keys(unzipSync(phone.files.read(uri))),
    );
    expect(new Set(names).size).toBe(3);
  });
});
