export type Counts = Record<string, number>;

export interface ImportOptions {
  allowShrink?: boolean;
  /** Hears how much has been read, from 0 to 1. */
  onProgress?: (share: number) => void;
}

export interface Changes {
  /** The rows that there are now. */
  total: number;
  added: number;
  changed: number;
  removed: number;
}

export interface ImportReport extends Changes {
  of: 'turbines' | 'places';
  /** What the source has and we do not, by reason. */
  skipped: Counts;
  /** Values that were taken as unknown, by element. */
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
