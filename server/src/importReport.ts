export type Counts = Record<string, number>;

export interface ImportOptions {
  allowShrink?: boolean;
  /** The listener receives the share that has been read, from 0 to 1. */
  onProgress?: (share: number) => void;
}

export interface Changes {
  /** The table has this many rows after the import. */
  total: number;
  added: number;
  changed: number;
  removed: number;
}

export interface ImportReport extends Changes {
  of: 'turbines' | 'places';
  /** The records that were not imported are counted by reason. */
  skipped: Counts;
  /** The values that were taken as unknown are counted by XML element. */
  unreadable?: Counts;
}

export function countOne(counts: Counts, key: string): void {
  counts[key] = (counts[key] ?? 0) + 1;
}

export function describeImport(report: ImportReport): string {
  const { total, added, changed, removed, skipped, unreadable } = report;
  const parts = [
    `${added} added`,
    `${changed} changed`,
    `${removed} removed`,
    describeCounts(skipped, 'skipped'),
  ];
  if (unreadable) parts.push(describeCounts(unreadable, 'unreadable values'));

  return `${total} ${report.of}: ${parts.join(', ')}.`;
}

function describeCounts(counts: Counts, label: string): string {
  const sum = Object.values(counts).reduce((total, count) => total + count, 0);
  if (sum === 0) return `0 ${label}`;

  const parts = Object.entries(counts).map(([name, count]) => `${count} ${name}`);
  return `${sum} ${label} (${parts.join(', ')})`;
}
