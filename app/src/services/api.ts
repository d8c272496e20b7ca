import {
  addressSchema,
  datasetVersionSchema,
  MAX_PAGE_SIZE,
  MAX_PLACES,
  newsSchema,
  OUTDATED_CURSOR_STATUS,
  PLACE_RADIUS_KM,
  placesSchema,
  turbinePageSchema,
  weatherSchema,
  type TurbinePage,
  type TurbinePageQuery,
} from '@turmlog/contract';
import axios, { type AxiosError, isAxiosError } from 'axios';
import axiosRetry from 'axios-retry';
import { z } from 'zod';

import { pageSizeAfterFailure, pageSizeAfterSuccess } from '../rules/pageSize';
import type { Api } from '../types/api';

const RETRIES = 2;
const RETRY_DEFAULTS = { timeoutMillis: 10_000, firstBackoffMillis: 500 };

export function createApi(
  serverUrl: string,
  { timeoutMillis, firstBackoffMillis } = RETRY_DEFAULTS,
): Api {
  const http = axios.create({ baseURL: serverUrl, timeout: timeoutMillis });
  axiosRetry(http, {
    retries: RETRIES,
    retryCondition: (error) => !isClientError(error),
    retryDelay: (retry) => firstBackoffMillis * 2 ** (retry - 1),
    shouldResetTimeout: true,
  });

  async function get<Body>(path: string, schema: z.ZodType<Body>, params = {}) {
    const { data } = await http.get<unknown>(path, { params });

    return schema.parse(data);
  }

  let pageSize = MAX_PAGE_SIZE;

  async function getPage(query: TurbinePageQuery): Promise<TurbinePage> {
    const startedAt = Date.now();
    const { data } = await http.get<unknown>('/turbines', {
      params: { ...query, limit: pageSize },
      'axios-retry': {
        // Every retry requests a smaller page, because Android can report a timeout as a plain
        // network error.
        onRetry(_retry, _error, request) {
          pageSize = pageSizeAfterFailure(pageSize);
          request.params = { ...query, limit: pageSize };
        },
      },
    });
    // The time includes the failed tries, so a page that followed a timeout does not grow at once.
    pageSize = pageSizeAfterSuccess(pageSize, (Date.now() - startedAt) / timeoutMillis);

    return turbinePageSchema.parse(data);
  }

  return {
    async getDatasetVersion() {
      return (await get('/turbines/version', datasetVersionSchema)).datasetVersion;
    },
    async getTurbinePage(query) {
      try {
        return await getPage(query);
      } catch (error) {
        if (isAxiosError(error) && error.status === OUTDATED_CURSOR_STATUS) return 'outdatedCursor';
        throw error;
      }
    },
    async getWeather(turbineId) {
      const { data, headers } = await http.get<unknown>('/weather', { params: { turbineId } });

      return { weather: weatherSchema.parse(data), sentAt: z.coerce.date().parse(headers.date) };
    },

    getAddress: ({ lat, lon }) => get('/geocode/reverse', addressSchema, { lat, lon }),

    getPlaces: ({ lat, lon }, category) =>
      get('/poi', placesSchema, {
        lat,
        lon,
        category,
        radiusKm: PLACE_RADIUS_KM,
        limit: MAX_PLACES,
      }),

    getNews: () => get('/news', newsSchema),
  };
}

/** A 4xx response is not retried, because the same request would get the same response. */
function isClientError({ response }: AxiosError): boolean {
  return response !== undefined && response.status >= 400 && response.status < 500;
}
