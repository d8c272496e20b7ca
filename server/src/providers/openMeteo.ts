import pLimit from 'p-limit';

import { readAnswer, VARIABLES } from './openMeteoAnswer.ts';
import { providerClient } from './providerClient.ts';
import type { Forecast, Site, WeatherProvider } from '../weather/forecast.ts';

const TIMEOUT_MS = 6_000;
/** What Open-Meteo allows one key. */
const CALLS_AT_A_TIME = 2;

interface OpenMeteoOptions {
  url: string;
  apiKey?: string;
  timeoutMs?: number;
}

export function openMeteo({
  url,
  apiKey,
  timeoutMs = TIMEOUT_MS,
}: OpenMeteoOptions): WeatherProvider {
  const ask = providerClient('Open-Meteo');
  const inTurn = pLimit(CALLS_AT_A_TIME);

  async function fetchForecast(site: Site): Promise<Forecast> {
    const request = {
      baseURL: url,
      url: '/v1/forecast',
      params: parametersFor(site),
      headers: { 'X-Api-Key': apiKey },
      // A redirect would carry the key to another host.
      maxRedirects: 0,
      // The time in the queue counts, or a long queue would outlast the app's patience.
      signal: AbortSignal.timeout(timeoutMs),
    };
    const { data } = await inTurn(() => ask(request));

    return readAnswer(data);
  }

  return {
    source: { name: 'Weather data by Open-Meteo.com', url: 'https://open-meteo.com/' },
    fetchForecast,
  };
}

function parametersFor({ lat, lon, offshore }: Site): Record<string, string | number> {
  return {
    latitude: lat,
    longitude: lon,
    wind_speed_unit: 'ms',
    timeformat: 'unixtime',
    timezone: 'Europe/Berlin',
    past_days: 2,
    // The gust of day 14's last hour is in the first row of day 15.
    forecast_days: 15,
    hourly: VARIABLES.join(),
    current: VARIABLES.join(),
    ...(offshore && { cell_selection: 'sea' }),
  };
}
