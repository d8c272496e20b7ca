const MAX_REMOVED_SHARE = 0.1;

export const SHRINK_ADVICE = 'If that is right, pass --allow-shrink.';

/** A source that has lost this many rows is more likely incomplete than right. */
export function refuseShrinking(removed: number, before: number, rows: string): void {
  if (removed <= before * MAX_REMOVED_SHARE) return;

  throw new Error(
    `This would remove ${removed} of ${before} ${rows}, more than a tenth. ${SHRINK_ADVICE}`,
  );
}
