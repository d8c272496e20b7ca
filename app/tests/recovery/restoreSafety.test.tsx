import { screen } from '@testing-library/react-native';

import { readSettings } from '../../src/rules/settings';
import { startLmraDraft } from '../../src/storage/work/lmraDrafts';
import type { Lmra, LmraForm } from '../../src/types/lmra';
import { anEmptyStore, backUp } from '../fixtures/backup';
import { aJob } from '../fixtures/job';
import { aForm, anLmra, DRAFT_STARTED_AT, storeLmra } from '../fixtures/lmra';
import { readReleased } from '../fixtures/releasedFiles';
import { minutesLater, MORNING } from '../fixtures/weather';
import { aPhone } from '../phone/TestPhone';
import { anotherPhoneWithJob, openOffer, restoreAndGoToJobs } from '../phone/twoPhones';
import { tap } from '../phone/user';
import { aPhoneWithJob } from '../phone/work';

const STOP = anLmra({ answers: { ice: 'no' } });
const goAfter = (minutes: number) => ({
  ...anLmra(),
  submittedAt: minutesLater(minutes).toISOString(),
});
const aDraft = (form?: Partial<LmraForm>) => ({
  form: aForm(form),
  touchedAt: MORNING.toISOString(),
});

async function restoreLmras(onPhone: Lmra[], inFile: Lmra[]): Promise<void> {
  const other = await anotherPhoneWithJob();
  for (const lmra of inFile) await storeLmra(other.workDb, lmra);

  await openOffer(await aPhoneWithJob({ lmras: onPhone }), await backUp(other));
  await restoreAndGoToJobs();
}

describe.each([
  ['an hour', 60, /There was a stop at/],
  ['two days', 2 * 24 * 60, /Do not start work/],
])('a go from a clock that is %s fast', (_span, minutes, warning) => {
  test('does not hide this phone’s stop in the job’s row', async () => {
    await restoreLmras([STOP], [goAfter(minutes)]);

    expect(screen.getByTestId('job-status')).toHaveTextContent(warning);
  });

  test('does not hide a restored stop in the job’s row', async () => {
    await restoreLmras([goAfter(minutes)], [STOP]);

    expect(screen.getByTestId('job-status')).toHaveTextContent(warning);
  });
});

test('a restored go supersedes the stop that its crew had seen', async () => {
  await restoreLmras([STOP], [STOP, anLmra({}, { recentLmras: [STOP] })]);

  expect(screen.getByTestId('job-status')).not.toHaveTextContent(/was a stop|Do not start/);
});

test('the screen says why a draft that was locked since does not arrive', async () => {
  const other = await anotherPhoneWithJob({ notes: 'Ladder checked' });
  await startLmraDraft(other.workDb, aJob().id, { ...aDraft(), touchedAt: DRAFT_STARTED_AT });

  await openOffer(await aPhoneWithJob({ lmras: [anLmra()] }), await backUp(other));

  expect(screen.getByLabelText('Unfinished LMRAs that you have since locked · 1')).toBeVisible();
});

test('a choice between two drafts shows a No with its note', async () => {
  const phone = await aPhoneWithJob();
  const other = await anotherPhoneWithJob();
  await startLmraDraft(phone.databases.workDb, aJob().id, aDraft());
  await startLmraDraft(
    other.workDb,
    aJob().id,
    aDraft({ answers: { ice: 'no' }, notes: { ice: 'Icicles' } }),
  );

  await openOffer(phone, await backUp(other));

  expect(screen.getByRole('radio', { name: /^In the file/ })).toHaveTextContent(/No · Icicles/);
});

describe('a colleague’s wind limit on a phone with work', () => {
  const offer = /^Wind limit · So far 12\sm\/s →\s*19\sm\/s/;

  beforeEach(async () => {
    const zip = await backUp(await anEmptyStore(), readSettings({ windLimitMs: 19 }));
    await openOffer(await aPhoneWithJob(), zip);
  });

  test('is not taken without a tick', async () => {
    await tap('Restore');
    await tap('Done');

    expect(screen.getByLabelText('Wind limit')).toHaveDisplayValue('12');
  });

  test('is shown beside the old one, and taken with a tick', async () => {
    await tap(offer, 'checkbox');
    await tap('Restore');
    await tap('Done');

    expect(screen.getByLabelText('Wind limit')).toHaveDisplayValue('19');
  });
});

test('the settings of the released app open whole', async () => {
  const phone = await aPhone();
  await phone.preferences.setItem('settings', String(readReleased('settings.json')));

  await phone.openApp();
  await tap('Einstellungen');

  expect(screen.getByLabelText('Windgrenzwert')).toHaveDisplayValue('11');
  expect(screen.getByLabelText('Seil oder Bühne')).toHaveDisplayValue('10');
  expect(screen.getByLabelText('Firma')).toHaveDisplayValue('Nordwind Service GmbH & Co. KG');
  expect(screen.getByLabelText('Anschrift und Kontakt')).toHaveDisplayValue(/^Mühlenstraße 5/);
  expect(screen.getByLabelText('Techniker')).toHaveDisplayValue('Jörg Weiß');
});
