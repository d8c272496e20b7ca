import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { saveSiteNote } from '../../src/storage/work/siteNotes';
import type { EntitlementStatus } from '../../src/types/billing';
import { aTurbine } from '../fixtures/turbine';
import { MORNING } from '../fixtures/weather';
import { aPhone, type TestPhone } from '../phone/TestPhone';
import { tap, waitMinutes } from '../phone/user';
import { storeWork } from '../phone/work';

const GATE_CODE = 'Gate code 4711';

/** Opens the app without a signal on a phone with three jobs, and ticks those with these titles. */
async function select(titles: string[], status: EntitlementStatus = 'active') {
  const phone = await aPhone();
  phone.billing.setStatus(status);
  for (const title of ['Gearbox', 'Ladder', 'Beacon'])
    await storeWork(phone, { job: { id: title, title }, photos: [{}] });
  await saveSiteNote(phone.databases.workDb, {
    turbineId: aTurbine().id,
    field: 'access',
    text: GATE_CODE,
    updatedAt: MORNING.toISOString(),
  });
  await phone.openApp();
  await phone.setSignal('none');
  await tap('Jobs', 'tab');
  await tap('Select');
  for (const title of titles) await tap(new RegExp(title), 'checkbox');

  return phone;
}

function sharedFile({ files, sharing }: TestPhone): Buffer {
  return files.read(sharing.shared[0] ?? '');
}

async function shareHandOver(): Promise<void> {
  await tap('Hand over');
  await tap('Share file');
}

test('nothing can be sent or handed over until a job is ticked', async () => {
  await select([]);

  expect(screen.getByRole('button', { name: 'Send PDFs' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Hand over' })).toBeDisabled();
});

describe('Send PDFs', () => {
  test('shares one job as a PDF with its name', async () => {
    const phone = await select(['Ladder']);

    await tap('Send PDFs');

    expect(phone.sharing.shared).toEqual([expect.stringMatching(/_WEA-07_Ladder\.pdf$/)]);
  });

  test('shares several jobs as a zip of only their PDFs', async () => {
    const phone = await select(['Gearbox', 'Ladder']);

    await tap('Send PDFs');

    expect(Object.keys(unzipSync(sharedFile(phone)))).toEqual([
      expect.stringContaining('Gearbox.pdf'),
      expect.stringContaining('Ladder.pdf'),
    ]);
  });

  test('opens the paywall for an expired user', async () => {
    await select(['Ladder'], 'expired');

    await tap('Send PDFs');

    expect(screen.getByText('Reports, ready to send.')).toBeVisible();
  });

  test('names a job that could not be printed', async () => {
    const phone = await select(['Gearbox', 'Ladder']);
    phone.printer.failsOn = 'Gearbox';

    await tap('Send PDFs');

    expect(screen.getByText(/could not be created for: Gearbox/)).toBeVisible();
  });

  test('shares nothing when a job is unticked while it prints', async () => {
    const phone = await select(['Gearbox', 'Ladder']);
    phone.printer.delayMillis = 10_000;
    await tap('Send PDFs');

    await tap(/Gearbox/, 'checkbox');
    await waitMinutes(1);

    expect(phone.sharing.shared).toEqual([]);
  });
});

describe('Hand over', () => {
  test('gives a free user a file with only the ticked job', async () => {
    const phone = await select(['Ladder'], 'none');

    await shareHandOver();

    expect(Object.keys(unzipSync(sharedFile(phone)))).toEqual([
      'content.json',
      'photos/Ladder-0.jpg',
      'manifest.json',
    ]);
  });

  test('leaves out a gate code by default', async () => {
    const phone = await select(['Ladder']);

    await shareHandOver();

    expect(sharedFile(phone).includes(GATE_CODE)).toBe(false);
  });

  test('includes the site notes once they are ticked', async () => {
    const phone = await select(['Ladder']);
    await tap('Hand over');

    await tap(/Include site notes/, 'checkbox');
    await tap('Share file');

    expect(sharedFile(phone).includes(GATE_CODE)).toBe(true);
  });

  test('ends the selection', async () => {
    await select(['Ladder']);

    await shareHandOver();

    expect(screen.queryAllByRole('checkbox')).toEqual([]);
  });

  test('does not count as a backup, even with every job', async () => {
    await select(['Gearbox', 'Ladder', 'Beacon']);
    await shareHandOver();

    await tap('Settings');

    expect(screen.getByText('None made on this phone yet')).toBeVisible();
  });

  test('names a photo that the phone has lost', async () => {
    const { files } = await select(['Ladder']);
    await files.remove(files.uriOf('photos/Ladder-0.jpg'));

    await shareHandOver();

    expect(screen.getByText('1 file is not in the hand-over')).toBeVisible();
  });

  test('marks the job although the notice of a lost photo is left with Cancel', async () => {
    const { files } = await select(['Ladder']);
    await files.remove(files.uriOf('photos/Ladder-0.jpg'));
    await shareHandOver();

    await tap('Cancel');

    expect(screen.getByText(/^Handed over on/)).toBeVisible();
  });

  test('says when the storage is full', async () => {
    const phone = await select(['Ladder']);
    phone.files.isFull = true;

    await shareHandOver();

    expect(phone.dialogs.shown).toEqual([expect.stringMatching(/^Nothing was handed over .*full/)]);
  });
});
