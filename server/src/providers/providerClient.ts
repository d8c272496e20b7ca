import axios, { isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import axiosRetry from 'axios-retry';

import { USER_AGENT } from '../userAgent.ts';
import { ProviderError } from './ProviderError.ts';

const http = axios.create({ headers: { 'User-Agent': USER_AGENT }, maxContentLength: 1_000_000 });
// A request is retried only if its own options say so.
axiosRetry(http, { retries: 0 });

const TOO_MANY_REQUESTS = 429;
const DEFAULT_RETRY_AFTER_SECONDS = 60;
const MAX_RETRY_AFTER_SECONDS = 600;
const MAX_FAILURES_IN_A_ROW = 10;
const OUTAGE_BACKOFF_SECONDS = 30;

/** The signal is the call's deadline. Unlike axios's timeout, it also ends a body that trickles. */
export type ProviderClient = <Body = unknown>(
  request: AxiosRequestConfig & { signal: AbortSignal },
) => Promise<AxiosResponse<Body>>;

/** The client rejects with a ProviderError. After a 429 or a run of failures it backs off for a while. */
export function providerClient(name: string): ProviderClient {
  let backoffUntil = 0;
  let failuresInARow = 0;

  return async (request) => {
    if (Date.now() < backoffUntil) throw new ProviderError(`${name} is not asked for a while`);

    try {
      const response = await http.request(request);
      failuresInARow = 0;
      return response;
    } catch (error) {
      failuresInARow += 1;
      backoffUntil = Math.max(
        backoffUntil,
        Date.now() + backoffSeconds(error, failuresInARow) * 1000,
      );
      throw new ProviderError(`${name} ${describeFailure(error)}`);
    }
  };
}

function backoffSeconds(error: unknown, failuresInARow: number): number {
  if (isAxiosError(error) && error.response?.status === TOO_MANY_REQUESTS) {
    const retryAfter = Number(error.response.headers['retry-after']);

    return Math.min(retryAfter || DEFAULT_RETRY_AFTER_SECONDS, MAX_RETRY_AFTER_SECONDS);
  }

  return failuresInARow >= MAX_FAILURES_IN_A_ROW ? OUTAGE_BACKOFF_SECONDS : 0;
}

/** Leaves out the provider's own reason, which can quote a position or a key. */
function describeFailure(error: unknown): string {
  if (isCancel(error)) return 'did not answer in time';
  if (!isAxiosError(error)) return 'could not be asked';
  if (error.status !== undefined && error.status !== 200) return `answered with ${error.status}`;

  return `gave no complete answer (${error.code ?? 'unknown cause'})`;
}
