import { screen } from '@testing-library/react-native';

import { saveSheetEntry } from '../../src/storage/work/serviceSheets';
import type { TimeEntry } from '../../src/types/timeEntry';
import { aTimeEntry } from '../fixtures/timeEntry';
import { aPhone } from '../phone/TestPhone';
import { tap, tapFirst, type } from '../phone/user';
import { storeWork } from '../phone/work';

/** Each entry gets a job of its own, from "Service 1" on. Today is Thursday, 7 January 2027. */
async function openHours(...entries: Partial<TimeEntry>[]) {
  const phone = await aPhone();
  for (const [index, changes] of entries.entries()) {
    const id = String(index + 1);
    const job = { id, title: `Service ${id}`, customer: 'Nordwind', orderNumber: `A-${id}` };
    await storeWork(phone, { job });
    const entry = aTimeEntry({ id, day: '2027-01-05', ...changes });
    await saveSheetEntry(phone.databases.workDb, id, 'times', entry);
  }
  await phone.openApp();
  await tap('Jobs', 'tab');
  await tap('Hours');

  return phone;
}

test('an empty week says where times come from', async () => {
  await openHours();

  expect(screen.getByText(/^Record them in a job/)).toBeVisible();
});

test("a person's hours are summed across jobs", async () => {
  await openHours({}, { day: '2027-01-06', to: '09:00', people: ['Jana Brandt'] });

  expect(screen.getByRole('heading', { name: 'Jana Brandt: 6:30 h' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Murat Yilmaz: 5:00 h' })).toBeVisible();
});

test('the pager shows the week before', async () => {
  await openHours({ day: '2026-12-30' });

  await tap('Previous week');

  expect(screen.getByRole('heading', { name: 'Jana Brandt: 5:00 h' })).toBeVisible();
});

test('one tap returns to this week', async () => {
  await openHours();
  await tap('Next week');

  await tap('This week');

  expect(screen.getByText('Week 1 · 2027')).toBeVisible();
});

test('a day shows the jobs that its hours come from', async () => {
  await openHours({});

  await tapFirst('Tue 5 Jan · 5:00 · Work 5:00');

  expect(screen.getByRole('button', { name: /07:30–12:30 · Service 1/ })).toBeVisible();
});

test('an overlap is pointed out in both jobs', async () => {
  await openHours({}, { people: ['Murat Yilmaz'] });

  expect(
    screen.getAllByRole('button', { name: /Service .*Overlap for Murat Yilmaz$/ }),
  ).toHaveLength(2);
});

test('a missing end can be entered in its job, and then counts', async () => {
  await openHours({ to: null });

  await tap(/not in the sum.*No end/);
  await tap('Enter the end');
  await type('To', '1600');
  await tap('Done');
  await tap('Back');

  expect(screen.getByRole('heading', { name: 'Jana Brandt: 8:30 h' })).toBeVisible();
});

test('the CSV is named after its week', async () => {
  const { sharing } = await openHours({ day: '2026-12-30' });
  await tap('Previous week');

  await tap('Share as CSV');

  expect(sharing.shared).toEqual([expect.stringContaining('Turmlog_Hours_2026-W53.csv')]);
});

test('without a subscription, the CSV has the week that is shown', async () => {
  const { files, sharing } = await openHours(
    { day: '2026-12-30', kind: 'travel', from: '06:00', to: '07:15', distanceKm: 62 },
    { day: '2027-01-04' },
  );
  await tap('Previous week');

  await tap('Share as CSV');

  expect(sharing.shared.flatMap((uri) => files.read(uri).toString().split('\r\n'))).toEqual([
    '\ufeffDay,Person,Kind,From,To,Break in min,Hours,km,Job,Turbine,Customer,Order number,Note',
    '2026-12-30,Jana Brandt,Travel,06:00,07:15,0,1.25,62,Service 1,WEA 07 · Windpark Nordfeld,Nordwind,A-1,',
    '2026-12-30,Murat Yilmaz,Travel,06:00,07:15,0,1.25,,Service 1,WEA 07 · Windpark Nordfeld,Nordwind,A-1,',
  ]);
});
