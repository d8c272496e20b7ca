import pLimit from 'p-limit';

import { batchQueue } from './batchQueue.ts';
import { readForecast, VARIABLES } from './openMeteoResponse.ts';
import { providerClient } from './providerClient.ts';
import { ProviderError } from './ProviderError.ts';
import type { ProviderForecast, Site, WeatherProvider } from '../weather/forecast.ts';

const NAME = 'Open-Meteo';
/** The wait and the call together leave time to send an older forecast before the app gives up. */
const MAX_WAIT_MILLIS = 4_000;
const TIMEOUT_MILLIS = 4_000;
const MAX_SITES_PER_CALL = 50;
/** The response for one site has about 30 kB. */
const MAX_BYTES_PER_SITE = 200_000;

const DEFAULT_MODEL = {
  hourly: VARIABLES.join(),
  current: VARIABLES.join(),
  // The gust of day 14's last hour is in the first row of day 15.
  forecast_days: 15,
};

/**
 * In the west and the far north, the default model cannot report thunder or freezing rain. The DWD's
 * ICON can. It has a call of its own, because a second model in one call doubles that call's price.
 */
const ICON_MODEL = {
  models: 'icon_seamless',
  hourly: 'weather_code',
  current: 'weather_code',
  forecast_days: 9,
};

interface OpenMeteoOptions {
  url: string;
  apiKey?: string;
  timeoutMillis?: number;
  now?: () => Date;
}

export function openMeteo({
  url,
  apiKey,
  timeoutMillis = TIMEOUT_MILLIS,
  now = () => new Date(),
}: OpenMeteoOptions): WeatherProvider {
  const client = providerClient(NAME);

  async function fetchModel(model: object, sites: Site[]): Promise<unknown[]> {
    const { data } = await client({
      baseURL: url,
      url: '/v1/forecast',
      params: { ...parametersFor(sites), ...model },
      headers: { 'X-Api-Key': apiKey },
      // A redirect would carry the key to another host.
      maxRedirects: 0,
      maxContentLength: sites.length * MAX_BYTES_PER_SITE,
      signal: AbortSignal.timeout(timeoutMillis),
    });

    // The response for a single site is not wrapped in a list.
    const responses = [data].flat();
    if (responses.length !== sites.length)
      throw new ProviderError(`${NAME} did not send one answer for each place`);

    return responses;
  }

  async function fetchForecasts(sites: Site[]): Promise<(ProviderForecast | Error)[]> {
    const [defaultCall, iconCall] = await Promise.allSettled([
      fetchModel(DEFAULT_MODEL, sites),
      fetchModel(ICON_MODEL, sites),
    ]);

    return sites.map((_site, index) =>
      readForecast(bodyOrError(defaultCall, index), bodyOrError(iconCall, index), now()),
    );
  }

  const options = {
    provider: NAME,
    // An API key may make two calls at a time, and one batch makes both.
    limit: pLimit(1),
    maxBatchSize: MAX_SITES_PER_CALL,
    maxWaitMillis: MAX_WAIT_MILLIS,
    timeoutMillis: MAX_WAIT_MILLIS + timeoutMillis,
  };
  // The choice between land and sea cells holds for a whole call.
  const fetchOnLand = batchQueue<Site, ProviderForecast>(fetchForecasts, options);
  const fetchAtSea = batchQueue<Site, ProviderForecast>(fetchForecasts, options);

  return {
    source: { name: 'Weather data by Open-Meteo.com', url: 'https://open-meteo.com/' },
    fetchForecast: (site) => (site.offshore ? fetchAtSea(site) : fetchOnLand(site)),
  };
}

function bodyOrError(call: PromiseSettledResult<unknown[]>, index: number): unknown {
  return call.status === 'fulfilled' ? call.value[index] : call.reason;
}

function parametersFor(sites: Site[]): Record<string, string | number> {
  return {
    latitude: sites.map((site) => site.lat).join(),
    longitude: sites.map((site) => site.lon).join(),
    wind_speed_unit: 'ms',
    timeformat: 'unixtime',
    timezone: 'Europe/Berlin',
    past_days: 2,
    ...(sites.every((site) => site.offshore) && { cell_selection: 'sea' }),
  };
}
