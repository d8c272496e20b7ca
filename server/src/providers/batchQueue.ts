import DataLoader from 'dataloader';
import type { LimitFunction } from 'p-limit';
import pTimeout from 'p-timeout';

import { ProviderError } from './ProviderError.ts';

interface BatchOptions {
  provider: string;
  limit: LimitFunction;
  maxBatchSize: number;
  /** A key waits this long for its call to start. */
  maxWaitMillis: number;
  /** A key waits this long in all. */
  timeoutMillis: number;
}

interface Waiting<Key> {
  key: Key;
  deadline: number;
}

/**
 * Gathers waiting keys into one call of `fetchBatch`, which returns their values in the same order.
 * A key that has waited too long is left out, because the provider bills and finishes a call that
 * we drop.
 */
export function batchQueue<Key, Value>(
  fetchBatch: (keys: Key[]) => Promise<(Value | Error)[]>,
  { provider, limit, maxBatchSize, maxWaitMillis, timeoutMillis }: BatchOptions,
): (key: Key) => Promise<Value> {
  const tooBusy = new ProviderError(`${provider} is too busy`);

  async function fetchUnexpired(batch: readonly Waiting<Key>[]): Promise<(Value | Error)[]> {
    const unexpired = batch.filter(({ deadline }) => Date.now() < deadline);
    const values = unexpired.length > 0 ? await fetchBatch(unexpired.map(({ key }) => key)) : [];
    const valueOf = new Map(unexpired.map((waiting, index) => [waiting, values[index]]));

    return batch.map((waiting) => valueOf.get(waiting) ?? tooBusy);
  }

  const loader = new DataLoader<Waiting<Key>, Value>((batch) => limit(fetchUnexpired, batch), {
    cache: false,
    maxBatchSize,
    // A batch queues twice. It gathers keys until its first turn comes, and makes its call in the second.
    batchScheduleFn: (closeBatch) => void limit(closeBatch),
  });

  return (key) => {
    const value = loader.load({ key, deadline: Date.now() + maxWaitMillis });

    return pTimeout(value, { milliseconds: timeoutMillis, message: tooBusy });
  };
}
