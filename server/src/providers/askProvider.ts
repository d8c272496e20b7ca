import axios, { isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import axiosRetry from 'axios-retry';

import { USER_AGENT } from '../userAgent.ts';
import { ProviderError } from './ProviderError.ts';

const http = axios.create({ headers: { 'User-Agent': USER_AGENT }, maxContentLength: 1_000_000 });
// A call is tried again only if it asks for that.
axiosRetry(http, { retries: 0 });

/** The signal is the call's deadline. Unlike axios's timeout, it also ends a body that trickles. */
export async function askProvider<Body = unknown>(
  name: string,
  request: AxiosRequestConfig & { signal: AbortSignal },
): Promise<AxiosResponse<Body>> {
  try {
    return await http.request<Body>(request);
  } catch (error) {
    throw new ProviderError(`${name} ${describeFailure(error)}`);
  }
}

/** Leaves out the provider's own reason, which can quote a position or a key. */
function describeFailure(error: unknown): string {
  if (isCancel(error)) return 'did not answer in time';
  if (!isAxiosError(error)) return 'could not be asked';
  if (error.status !== undefined && error.status !== 200) return `answered with ${error.status}`;

  return `gave no complete answer (${error.code ?? 'unknown cause'})`;
}
