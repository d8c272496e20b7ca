import type { Turbine } from '@turmlog/contract';

import { groupJobs, nameInGroup } from './jobGroups';
import { aJobSummary } from '../../tests/fixtures/job';
import { aTurbine } from '../../tests/fixtures/turbine';

const TODAY = '2027-01-07';

const jobAt = (turbine: Partial<Turbine>) => aJobSummary({ turbine: aTurbine(turbine) });
const sitesOf = (...turbines: Partial<Turbine>[]) =>
  groupJobs(turbines.map(jobAt), TODAY).map(({ site }) => site);

function namesOf(...names: string[]): string[] {
  const jobs = names.map((name, index) => jobAt({ name, id: `SEE90000000000${index}` }));
  return jobs.map((job) => nameInGroup(job, jobs));
}

test('two spellings of a farm share a group, even with another farm between them', () => {
  const sites = sitesOf(
    { windFarm: 'WP Nordfeld' },
    { windFarm: 'Eichow' },
    { windFarm: 'Windpark Nordfeld' },
  );

  expect(sites).toEqual(['WP Nordfeld', 'Eichow']);
});

test('farms of one name in different parts of the country stay apart', () => {
  expect(sitesOf({ lat: 53.91 }, { lat: 48.51 })).toHaveLength(2);
});

test('turbines without a farm are grouped by their municipality', () => {
  expect(sitesOf({ windFarm: null }, { windFarm: 'Einzelanlage' })).toEqual(['Itzehoe']);
});

test('a farm has one group for its overdue jobs, and one for each later day', () => {
  const jobs = ['2026-12-01', '2027-01-06', TODAY, '2027-01-08'].map((date) =>
    aJobSummary({ date }),
  );

  expect(groupJobs(jobs, TODAY).map(({ date }) => date)).toEqual([null, TODAY, '2027-01-08']);
});

test('a done job is never overdue', () => {
  const job = aJobSummary({ date: '2026-12-01', status: 'done' });

  expect(groupJobs([job], TODAY)).toMatchObject([{ date: '2026-12-01' }]);
});

test('a long name loses the words of its farm', () => {
  expect(namesOf('Windpark Nordfeld WEA 4')).toEqual(['WEA 4']);
});

test('a name stays whole if its short form would be a neighbour’s', () => {
  expect(namesOf('Windpark Nordfeld WEA 4', 'WEA 4')).toEqual(['Windpark Nordfeld WEA 4', 'WEA 4']);
});

test('turbines of one name are told apart by the end of their register numbers', () => {
  expect(namesOf('WEA', 'WEA')).toEqual(['WEA …0000', 'WEA …0001']);
});
