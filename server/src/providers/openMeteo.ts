import axios, { isAxiosError, isCancel } from 'axios';
import pLimit from 'p-limit';

import { USER_AGENT } from '../userAgent.ts';
import type { Place, WeatherProvider } from '../weather/forecast.ts';
import { readAnswer, VARIABLES } from './openMeteoAnswer.ts';
import { ProviderError } from './ProviderError.ts';

const TIMEOUT_MS = 6_000;
/** A real answer has about 30 kB. */
const MAX_ANSWER_BYTES = 1_000_000;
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
  const inTurn = pLimit(CALLS_AT_A_TIME);
  const http = axios.create({
    baseURL: url,
    headers: { 'User-Agent': USER_AGENT, 'X-Api-Key': apiKey },
    maxContentLength: MAX_ANSWER_BYTES,
    // A redirect would carry the key to another host.
    maxRedirects: 0,
  });

  async function ask(place: Place): Promise<unknown> {
    // The time in the queue counts, or a long queue would outlast the app's patience.
    const request = { params: parametersFor(place), signal: AbortSignal.timeout(timeoutMs) };

    try {
      const { data } = await inTurn(() => http.get<unknown>('/v1/forecast', request));
      return data;
    } catch (error) {
      throw new ProviderError(`Open-Meteo ${describeFailure(error)}`);
    }
  }

  return {
    source: { name: 'Weather data by Open-Meteo.com', url: 'https://open-meteo.com/' },
    fetchForecast: async (place) => readAnswer(await ask(place)),
  };
}

function parametersFor({ lat, lon, offshore }: Place): Record<string, string | number> {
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

/** Leaves out Open-Meteo's own reason, which can quote the position or the key. */
function describeFailure(error: unknown): string {
  if (isCancel(error)) return 'did not answer in time';
  if (!isAxiosError(error)) return 'could not be asked';
  if (error.status !== undefined && error.status !== 200) return `answered with ${error.status}`;

  return `gave no complete answer (${error.code ?? 'unknown cause'})`;
}
