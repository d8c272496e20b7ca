import { describeError } from '../describeError.ts';
import { USER_AGENT } from '../userAgent.ts';

const TIMEOUT_MILLIS = 60_000;
const MAX_ATTEMPTS = 3;

interface RegisterResponse {
  status: number;
  headers: Headers;
  body: Buffer;
}

/**
 * Fetches an address, or a byte range of it such as "0-99". A dropped connection is tried again.
 * A refusal is not, since the register blocks addresses that insist.
 */
export async function fetchFromRegister(url: string, range?: string): Promise<RegisterResponse> {
  const response = await fetchWithRetries(url, range);

  if (response.status >= 300) throw new Error(`${url} answered with status ${response.status}.`);
  if (range && response.status !== 206) {
    throw new Error(`${url} does not serve byte ranges. Download the zip and import the file.`);
  }

  return response;
}

async function fetchWithRetries(url: string, range: string | undefined): Promise<RegisterResponse> {
  let failure: unknown;

  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    try {
      return await fetchOnce(url, range);
    } catch (error) {
      // The reason is in `cause`, because fetch's own message is only "fetch failed".
      failure = error instanceof Error ? (error.cause ?? error) : error;
    }
  }

  throw new Error(`The download of ${url} failed (${describeError(failure)}).`);
}

async function fetchOnce(url: string, range: string | undefined): Promise<RegisterResponse> {
  const response = await fetch(url, {
    headers: { 'user-agent': USER_AGENT, ...(range && { range: `bytes=${range}` }) },
    signal: AbortSignal.timeout(TIMEOUT_MILLIS),
  });
  const { status, headers } = response;

  // A server that ignores the range would send the whole export, which is gigabytes.
  if (range && status !== 206) {
    await response.body?.cancel();
    return { status, headers, body: Buffer.alloc(0) };
  }

  return { status, headers, body: Buffer.from(await response.arrayBuffer()) };
}
