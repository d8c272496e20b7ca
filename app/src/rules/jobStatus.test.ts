import { jobStatus } from './jobStatus';
import { draftProgress } from './lmra/draft';
import { aJobSummary } from '../../tests/fixtures/job';
import { aForm, anLmra, aReading, aSituation } from '../../tests/fixtures/lmra';
import { aWeather, minutesLater, MORNING } from '../../tests/fixtures/weather';
import type { JobSummary } from '../types/job';
import type { Lmra, LmraDraft } from '../types/lmra';

const GO = anLmra();
const STOP = anLmra({ answers: { ice: 'no' } });
const OTHER_STOP = { ...STOP, jobId: 'other' };
const DRAFT = { form: aForm(), touchedAt: MORNING.toISOString() };
const YESTERDAY = minutesLater(-24 * 60).toISOString();
const LEFT_RUNNING = { status: 'done', stateLeft: 'running' } as const;
const THUNDER_AFTER_GO = aSituation({
  recentLmras: [GO],
  weather: aWeather({ always: { thunder: true } }),
});

function statusOf(
  job: Partial<JobSummary>,
  recentLmras: Lmra[] = [],
  draft: LmraDraft | null = null,
) {
  return jobStatus(aJobSummary(job), aSituation({ recentLmras }), draft, MORNING);
}

test('an open job without an LMRA has its window', () => {
  expect(statusOf({}).kind).toBe('window');
});

test('today’s go takes the place of the window', () => {
  expect(statusOf({ latestLmra: GO }, [GO])).toMatchObject({ status: { tone: 'go' } });
});

test('yesterday’s go gives way to the window', () => {
  expect(statusOf({ latestLmra: { ...GO, submittedAt: YESTERDAY } }).kind).toBe('window');
});

test('a job that is moved to tomorrow leaves today’s go behind', () => {
  expect(statusOf({ date: '2027-01-08', latestLmra: GO }, [GO]).kind).toBe('window');
});

test('a go is a caution once the job’s lift limit is below the wind', () => {
  const go = anLmra({ activity: 'crane', liftLimit: '12', reading: aReading('5', 'crane') });

  expect(statusOf({ activity: 'crane', liftLimitMs: 4, latestLmra: go }, [go])).toMatchObject({
    status: { tone: 'caution' },
  });
});

test('a go for the job’s own activity and limit is shown', () => {
  const go = anLmra({ activity: 'crane', liftLimit: '12', reading: aReading('5', 'crane') });

  expect(statusOf({ activity: 'crane', liftLimitMs: 12, latestLmra: go }, [go])).toMatchObject({
    status: { tone: 'go' },
  });
});

test('today’s go does not hide that the turbine was left stopped', () => {
  expect(statusOf({ status: 'done', stateLeft: 'stopped', latestLmra: GO }, [GO])).toEqual({
    kind: 'done',
    tone: 'stop',
  });
});

test('today’s go gives way to a turbine that was left running', () => {
  expect(statusOf({ ...LEFT_RUNNING, latestLmra: GO }, [GO]).kind).toBe('done');
});

test('weather that turns after a job is done does not hide the state left', () => {
  const job = aJobSummary({ status: 'done', stateLeft: 'stopped', latestLmra: GO });

  expect(jobStatus(job, THUNDER_AFTER_GO, null, MORNING)).toEqual({ kind: 'done', tone: 'stop' });
});

test('finishing a job in a thunderstorm does not turn its row green', () => {
  const job = aJobSummary({ ...LEFT_RUNNING, latestLmra: GO });

  expect(jobStatus(job, THUNDER_AFTER_GO, null, MORNING)).toMatchObject({ tone: 'unknown' });
});

test.each(['new', 'stillThere', 'fixed'])(
  'today’s go does not hide a done job’s %s finding',
  (state) => {
    const findingCounts = { new: 0, fixed: 0, stillThere: 0, [state]: 1 };

    expect(statusOf({ status: 'done', findingCounts, latestLmra: GO }, [GO]).kind).toBe('done');
  },
);

test('a go is a caution once the weather has turned', () => {
  expect(jobStatus(aJobSummary({ latestLmra: GO }), THUNDER_AFTER_GO, null, MORNING)).toMatchObject(
    {
      status: { tone: 'caution' },
    },
  );
});

test('a go is not green before the situation has loaded', () => {
  expect(jobStatus(aJobSummary({ latestLmra: GO }), null, null, MORNING)).toMatchObject({
    status: { tone: 'unknown' },
  });
});

describe('a standing stop', () => {
  test('is not hidden by a new draft', () => {
    expect(statusOf({ latestLmra: STOP }, [STOP], DRAFT)).toMatchObject({
      status: { tone: 'stop' },
    });
  });

  test('is not hidden by a hand-over', () => {
    expect(statusOf({ handedOverOn: '2027-01-07', latestLmra: STOP }, [STOP]).kind).toBe('lmra');
  });

  test('stays on a job that is moved', () => {
    expect(statusOf({ date: '2027-01-08', latestLmra: STOP }, [STOP])).toMatchObject({
      status: { tone: 'stop' },
    });
  });

  test('takes the place of another job’s window', () => {
    expect(statusOf({}, [OTHER_STOP]).kind).toBe('stopInOtherJob');
  });

  test('turns another job’s go into a caution', () => {
    expect(statusOf({ latestLmra: GO }, [GO, OTHER_STOP])).toMatchObject({
      status: { tone: 'caution' },
    });
  });

  test('takes the green from a job that left the turbine running', () => {
    expect(statusOf(LEFT_RUNNING, [OTHER_STOP])).toEqual({ kind: 'done', tone: 'unknown' });
  });
});

test('a done job that left the turbine running is green', () => {
  expect(statusOf(LEFT_RUNNING)).toEqual({ kind: 'done', tone: 'go' });
});

test('a draft of today is shown', () => {
  expect(statusOf({}, [], DRAFT).kind).toBe('draft');
});

test('a draft of yesterday gives way to the window', () => {
  expect(statusOf({}, [], { ...DRAFT, touchedAt: YESTERDAY }).kind).toBe('window');
});

test('the answers of an expired draft are not counted', () => {
  expect(draftProgress(DRAFT, minutesLater(30))).toEqual({ done: 0, total: 16 });
});

test('an overdue job has no window', () => {
  expect(statusOf({ date: '2027-01-06' }).kind).toBe('overdue');
});
