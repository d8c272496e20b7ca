import { screen } from '@testing-library/react-native';

import { fileNameOf } from '../../src/rules/fileNames';
import { findJob } from '../../src/storage/work/jobs';
import { listReports } from '../../src/storage/work/reports';
import { syncWith } from '../fixtures/directory';
import { aJob } from '../fixtures/job';
import { anLmra } from '../fixtures/lmra';
import { PLANNED_VESTAS } from '../fixtures/turbine';
import type { TestPhone } from '../phone/TestPhone';
import { tap, tapTwice, type } from '../phone/user';
import { aPhoneWithJob, goToJob, openJob, storeWork } from '../phone/work';

function readPreview({ sharing, files }: TestPhone): string {
  return sharing.previewed.map((uri) => files.read(uri).toString()).join();
}

describe('the PDF of a job with 3 photos', () => {
  async function createPdf() {
    const phone = await openJob({
      lmras: [anLmra()],
      photos: [{ caption: 'Door' }, { caption: 'Flange 2' }, { caption: 'Bolt 41' }],
    });
    await phone.setSignal('none');
    await tap('Create PDF');

    return phone;
  }

  test('opens with the turbine facts, the LMRA and 3 captioned photos', async () => {
    const phone = await createPdf();

    expect(readPreview(phone)).toMatch(
      /Enercon E-115.*right turbine.*<img.*Door.*<img.*Flange 2.*<img.*Bolt 41/s,
    );
  });

  test('can be shared, under a telling name', async () => {
    const phone = await createPdf();

    await tap('Share PDF');

    expect(phone.sharing.shared.map(fileNameOf)).toEqual([
      '2027-01-07_Windpark-Nordfeld_WEA-07_Flange-bolt-check.pdf',
    ]);
  });
});

test('the PDF has the company and the logo from Settings', async () => {
  const phone = await openJob();
  await tap('Back');
  await tap('Settings');
  await type('Company', 'Wind & Co');
  await tap('Choose a logo');
  await tap('Back');
  await goToJob();

  await tap('Create PDF');

  expect(readPreview(phone)).toMatch(
    new RegExp(`png;base64,${btoa('picture 1')}.*Wind &amp; Co`, 's'),
  );
});

test('no PDF can be created while photos are still being added', async () => {
  const phone = await openJob();
  phone.resizeImage.mockReturnValue(new Promise(() => undefined));

  await tap('Gallery');

  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
});

test('the job says that an unfinished LMRA is not printed', async () => {
  await openJob();

  await tap('Start LMRA');
  await tap('Back');

  expect(screen.getByText('The unfinished LMRA will not be in the PDF.')).toBeVisible();
});

test('a double tap creates one PDF', async () => {
  const phone = await openJob();

  await tapTwice('Create PDF');

  expect(phone.files.savedPaths).toHaveLength(1);
});

test('a later PDF leaves the earlier one as it was', async () => {
  const phone = await openJob();
  await tap('Create PDF');
  await tap('Back');

  await type('Notes', 'Oil is low');
  await tap('Create PDF');

  const hasNotes = phone.sharing.previewed.map((uri) =>
    phone.files.read(uri).includes('Oil is low'),
  );
  expect(hasNotes).toEqual([false, true]);
});

describe('a PDF that fails', () => {
  async function failToPrint() {
    const phone = await openJob();
    phone.printer.failsOn = aJob().title;
    await tap('Create PDF');

    return phone;
  }

  test('says so', async () => {
    const phone = await failToPrint();

    expect(phone.dialogs.shown).toEqual([expect.stringContaining('PDF could not be created')]);
  });

  test('changes nothing', async () => {
    const { databases, files } = await failToPrint();

    expect(await findJob(databases.workDb, aJob().id)).toEqual(aJob());
    expect(await listReports(databases.workDb, aJob().id)).toEqual([]);
    expect(files.savedPaths).toEqual([]);
  });
});

test('an earlier PDF opens after iOS has moved the documents and emptied the cache', async () => {
  const phone = await openJob();
  await tap('Create PDF');
  phone.sharing.previewed.length = 0;

  phone.files.moveDocuments();
  await phone.restartApp();
  await goToJob();
  await tap(/PDF report/);
  await tap('Open PDF');

  expect(readPreview(phone)).toContain('Flange bolt check');
});

describe('when a turbine with two jobs leaves the register', () => {
  async function loseTurbine() {
    const phone = await aPhoneWithJob();
    await storeWork(phone, { job: { id: 'second', title: 'Oil sample' } });
    phone.server.publish([PLANNED_VESTAS]);
    await syncWith(phone.server, phone.databases.directoryDb);
    await phone.openApp();

    return phone;
  }

  test('the jobs keep its name', async () => {
    await loseTurbine();

    await tap('Jobs', 'tab');

    expect(screen.getAllByText('WEA 07')).toHaveLength(2);
  });

  test('their PDFs keep its facts', async () => {
    const phone = await loseTurbine();

    await goToJob();
    await tap('Create PDF');

    expect(readPreview(phone)).toMatch(/Enercon E-115.*SEE900000000007/s);
  });

  test('the link on a job says what became of it', async () => {
    await loseTurbine();
    await goToJob();

    await tap(/^WEA 07/, 'link');

    expect(screen.getByText('No longer in the register')).toBeVisible();
  });
});

test('the PDF names the job’s activity', async () => {
  const phone = await openJob({ job: { activity: 'rope' } });

  await tap('Create PDF');

  expect(readPreview(phone)).toMatch('Service · Rope or platform');
});

test('the PDF’s screen leads with the job', async () => {
  await openJob();

  await tap('Create PDF');

  expect(screen.getByRole('heading', { name: 'Flange bolt check' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeVisible();
});
