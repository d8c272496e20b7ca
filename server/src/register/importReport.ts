export type Counts = Record<string, number>;

export interface ImportReport {
  /** The turbines that the directory holds now. */
  total: number;
  added: number;
  changed: number;
  removed: number;
  /** Units that the directory does not hold, by reason. */
  skipped: Counts;
  /** Values that were taken as unknown, by element. */
  unreadable: Counts;
}

export function describeImport(report: ImportReport): string {
  const { total, added, changed, removed, skipped, unreadable } = report;

  return (
    `${total} turbines: ${added} added, ${changed} changed, ${removed} removed, ` +
    `${describeCounts(skipped, 'skipped')}, ${describeCounts(unreadable, 'unreadable values')}.`
  );
}

function describeCounts(counts: Counts, label: string): string {
  const sum = Object.values(counts).reduce((total, count) => total + count, 0);
  if (sum === 0) return `0 ${label}`;

  const parts = Object.entries(counts).map(([name, count]) => `${count} ${name}`);
  return `${sum} ${label} (${parts.join(', ')})`;
}
