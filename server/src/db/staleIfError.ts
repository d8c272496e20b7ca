import pTimeout from 'p-timeout';

/** The wait is short, because the same request may still have to call a provider. */
const MAX_WAIT_MILLIS = 1_000;

/** Falls back on the stale value, if there is one, when the database fails or hangs. */
export function staleIfError<Value>(
  query: Promise<Value>,
  stale: Value | undefined,
): Promise<Value> {
  if (stale === undefined) return query;

  return pTimeout(query, { milliseconds: MAX_WAIT_MILLIS }).catch(() => stale);
}
