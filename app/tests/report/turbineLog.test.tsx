import { screen } from '@testing-library/react-native';

import { setFindingState } from '../../src/storage/work/findings/changeFindings';
import { anLmra } from '../fixtures/lmra';
import { storeOpenFinding } from '../fixtures/openFinding';
import { aTurbine } from '../fixtures/turbine';
import { MORNING } from '../fixtures/weather';
import { openTurbine, tap } from '../phone/user';
import { aPhoneWithJob, goToJob } from '../phone/work';

const CONDITION = '2 open findings, 1 major · Left stopped on 5 Jan';

async function aPhoneWithFindings(turbine = aTurbine()) {
  const phone = await aPhoneWithJob({ job: { turbine } });
  const { workDb } = phone.databases;
  await storeOpenFinding(workDb, 'Rust', { job: { turbine, date: '2026-10-14' } });
  await storeOpenFinding(workDb, 'Crack', {
    job: { turbine, stateLeft: 'stopped' },
    severity: 'major',
  });

  return phone;
}

test('Turbine says how many findings are open and how it was left', async () => {
  await (await aPhoneWithFindings()).openApp();

  await openTurbine();

  expect(screen.getByRole('button', { name: CONDITION })).toBeVisible();
});

test('a new job says its turbine’s condition', async () => {
  await (await aPhoneWithFindings()).openApp();

  await goToJob();

  expect(screen.getByRole('button', { name: CONDITION })).toBeVisible();
});

test('the condition leads to the findings of that turbine alone', async () => {
  const phone = await aPhoneWithFindings();
  await storeOpenFinding(phone.databases.workDb, 'Leak', {
    job: { turbine: aTurbine({ id: 'other' }) },
  });
  await phone.openApp();
  await openTurbine();

  await tap(CONDITION);

  expect(screen.getByRole('heading', { name: '2 open findings' })).toBeVisible();
});

test('the log comes before the register’s facts', async () => {
  await (await aPhoneWithJob()).openApp();

  await openTurbine();

  const [first, second] = screen.getAllByText(/^(Log|Hub height)$/);
  expect(first).toHaveTextContent('Log');
  expect(second).toHaveTextContent('Hub height');
});

test('the log says what a job fixed', async () => {
  const phone = await aPhoneWithFindings();
  await setFindingState(phone.databases.workDb, 'job-1', { id: 'Rust', state: 'fixed' }, MORNING);
  await phone.openApp();

  await openTurbine();

  expect(screen.getByRole('button', { name: /^Flange bolt check.*1 fixed/ })).toBeVisible();
});

test('the log does not show an LMRA’s go', async () => {
  await (await aPhoneWithJob({ lmras: [anLmra()] })).openApp();

  await openTurbine();

  expect(screen.getByRole('button', { name: /^Flange bolt check/ })).not.toHaveTextContent(
    /No reason to stop/,
  );
});

test('the log shows an LMRA’s stop while it stands', async () => {
  await (await aPhoneWithJob({ lmras: [anLmra({ answers: { ice: 'no' } })] })).openApp();

  await openTurbine();

  expect(screen.getByRole('button', { name: /^Flange bolt check/ })).toHaveTextContent(/stop/i);
});

test('a turbine that has left the register keeps its findings and its log', async () => {
  await (await aPhoneWithFindings(aTurbine({ id: 'gone', name: 'Alt 1' }))).openApp();
  await goToJob();

  await tap(/^Alt 1/, 'link');

  expect(screen.getByRole('button', { name: /^Crack/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Inspection.*Left stopped/ })).toBeVisible();
});

test('a done job’s row in Jobs has the state left and its findings', async () => {
  await (await aPhoneWithFindings()).openApp();
  await tap('Jobs', 'tab');

  await tap('Done', 'radio');

  expect(screen.getByText('Left stopped · 1 new finding')).toBeVisible();
});
