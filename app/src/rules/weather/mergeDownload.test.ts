import { isNewer, mergeDownload, type WeatherDownload } from './mergeDownload';
import {
  aWeather,
  minutesLater,
  MORNING,
  warningsWith,
  type WeatherOptions,
} from '../../../tests/fixtures/weather';

const STORMY = aWeather({ always: { gustHubMs: 25 } });

const aDownload = (options: WeatherOptions = {}): WeatherDownload => ({
  weather: aWeather(options),
  sentAt: MORNING,
  requestedAt: MORNING,
  receivedAt: MORNING,
});

describe.each<[string, WeatherOptions]>([
  ['with an older forecast', { fetchedAt: minutesLater(-12) }],
  ['without a forecast', { fetchedAt: minutesLater(1), hasForecast: false }],
])('a download %s', (_name, options) => {
  const merged = mergeDownload(aDownload({ ...options, warnings: warningsWith() }), STORMY);

  test('leaves the cached forecast', () => {
    expect(merged.snapshot.gustHubMs).toBe(25);
  });

  test('brings its warning', () => {
    expect(merged.warnings.items).toHaveLength(1);
  });
});

test('a response that the app handles 70 minutes late does not move the clock', () => {
  const download = { ...aDownload(), receivedAt: minutesLater(70) };

  expect(mergeDownload(download, null).clockOffsetMillis).toBe(0);
});

test('the same forecast with a new warning is newer', () => {
  expect(isNewer(aWeather({ warnings: warningsWith() }), aWeather())).toBe(true);
});
