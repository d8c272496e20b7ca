import { lmraStatus, type LmraStatus } from './status';
import { anLmra, aReading, aSituation } from '../../../tests/fixtures/lmra';
import { aWeather, FAILED_CHECK, minutesLater } from '../../../tests/fixtures/weather';
import { readSettings } from '../settings';

const GO = anLmra();
const ROPE_STOP = anLmra({ activity: 'rope', answers: { ice: 'no' } });

const gusting = (gustHubMs: number) => ({ weather: aWeather({ always: { gustHubMs } }) });

test('a go stays green while its weather only grows old', () => {
  expect(lmraStatus(GO, aSituation({ now: minutesLater(120) })).tone).toBe('go');
});

test('a go is not green until the weather has been read', () => {
  expect(lmraStatus(GO, null).tone).toBe('unknown');
});

test('a go has worsened once the gust is above its limit', () => {
  expect(lmraStatus(GO, aSituation(gusting(15)))).toMatchObject<Partial<LmraStatus>>({
    tone: 'caution',
    worsenedBy: 'weather',
  });
});

test('a go still counts as worsened after the thunderstorm has passed', () => {
  const now = minutesLater(180);
  const weather = aWeather({ fetchedAt: now, inHour: { 7: { thunder: true } } });

  expect(lmraStatus(GO, aSituation({ weather, now })).worsenedBy).toBe('weather');
});

test.each([
  ['could not be checked', aWeather({ warnings: FAILED_CHECK })],
  ['were never fetched', null],
])('a go is a caution while the warnings %s', (_name, weather) => {
  const go = anLmra({ reading: aReading('8') }, { weather });

  expect(lmraStatus(go, aSituation({ weather })).hazards).toEqual([{ kind: 'warningsNotChecked' }]);
});

test('a go has worsened once the limit has been lowered below the gust', () => {
  const limits = { ...readSettings(), windLimitMs: 8 };

  expect(lmraStatus(GO, aSituation({ limits })).worsenedBy).toBe('limit');
});

test('a gust above the go’s own limit is put down to the weather, even if the limit was lowered', () => {
  const limits = { ...readSettings(), windLimitMs: 8 };

  expect(lmraStatus(GO, aSituation({ ...gusting(15), limits })).worsenedBy).toBe('weather');
});

test.each([
  [15, null],
  [19, 'weather'],
] as const)(
  'a go that overruled 15 m/s is a caution at %s m/s, worsened by: %s',
  (gust, expected) => {
    const go = anLmra({ reading: aReading('8', 'turbine', 'The front is late.') }, gusting(15));

    expect(lmraStatus(go, aSituation(gusting(gust)))).toMatchObject<Partial<LmraStatus>>({
      tone: 'caution',
      worsenedBy: expected,
    });
  },
);

test('near the limit, a go with a reading stays green', () => {
  const go = anLmra({ reading: aReading('8') }, gusting(10.8));

  expect(lmraStatus(go, aSituation({ ...gusting(10.8), now: minutesLater(40) })).tone).toBe('go');
});

test('a stop for another activity stands beside a later go', () => {
  expect(lmraStatus(GO, aSituation({ recentLmras: [ROPE_STOP, GO] })).stops).toEqual([ROPE_STOP]);
});

test('a stop stands beside a later go whose crew had not seen it', () => {
  const now = minutesLater(10);
  const go = anLmra({ activity: 'rope' }, { now });

  expect(lmraStatus(go, aSituation({ recentLmras: [ROPE_STOP, go], now })).stops).toEqual([
    ROPE_STOP,
  ]);
});

test('a go for the same activity supersedes a stop that its crew had seen', () => {
  const go = anLmra({ activity: 'rope' }, { recentLmras: [ROPE_STOP] });

  expect(lmraStatus(go, aSituation({ recentLmras: [ROPE_STOP, go] })).tone).toBe('go');
});

test('a later stop in another job at the turbine stands beside a go', () => {
  const now = minutesLater(10);
  const stop = { ...anLmra({ answers: { ice: 'no' } }, { now }), jobId: 'job-2' };

  expect(lmraStatus(GO, aSituation({ recentLmras: [GO, stop], now })).stops).toEqual([stop]);
});
