import { conditionTone, lastStateLeft } from './turbineLog';
import { aJobSummary } from '../../tests/fixtures/job';
import type { StateLeft } from '../types/job';

const TODAY = '2027-01-07';

function left(stateLeft: StateLeft | null, date: string) {
  return aJobSummary({ stateLeft, date });
}

test('the newest job gives the state left', () => {
  const jobs = [left('stopped', '2026-12-01'), left('running', '2027-01-05')];

  expect(lastStateLeft(jobs, TODAY)).toEqual({ state: 'running', date: '2027-01-05' });
});

test('a newer job that names no state leaves the earlier one standing', () => {
  const jobs = [left(null, TODAY), left('stopped', '2027-01-05')];

  expect(lastStateLeft(jobs, TODAY)).toEqual({ state: 'stopped', date: '2027-01-05' });
});

test('a job that is moved to next week does not hide that the turbine was stopped today', () => {
  const jobs = [left('running', '2027-01-14'), left('stopped', TODAY)];

  expect(lastStateLeft(jobs, TODAY)).toEqual({ state: 'stopped', date: TODAY });
});

test('a turbine stays stopped when its job is moved to tomorrow', () => {
  const jobs = [left('stopped', '2027-01-08'), left('running', '2027-01-05')];

  expect(lastStateLeft(jobs, TODAY)).toEqual({ state: 'stopped', date: null });
});

test.each([
  { open: 1, major: 1, state: 'running', tone: 'stop' },
  { open: 0, major: 0, state: 'stopped', tone: 'stop' },
  { open: 1, major: 0, state: 'running', tone: 'caution' },
  { open: 0, major: 0, state: 'limited', tone: 'caution' },
  { open: 0, major: 0, state: 'running', tone: 'unknown' },
] as const)(
  'a $state turbine with $open open and $major major findings has the tone $tone',
  ({ state, tone, ...counts }) => {
    expect(conditionTone(counts, state)).toBe(tone);
  },
);
