import pTimeout from 'p-timeout';

/** A second before a request's own deadline. */
const WAIT_MS = 8_000;

/** What a process has in memory goes out when the database or a provider fails or hangs. */
export function freshOrKept<Answer>(
  fresh: Promise<Answer>,
  kept: Answer | undefined,
): Promise<Answer> {
  if (kept === undefined) return fresh;

  return pTimeout(fresh, { milliseconds: WAIT_MS }).catch(() => kept);
}
