import type { JobFinding, Severity } from '../../types/finding';

export type PhotoStatus = Severity | 'fixed';

/** Returns the severity of the worst open finding that a photo shows, or null if it shows no finding. */
export function photoStatus(photoId: string, findings: JobFinding[]): PhotoStatus | null {
  const shown = findings.filter(({ photoIds }) => photoIds.includes(photoId));
  if (shown.length === 0) return null;

  const open = shown.filter(({ state }) => state !== 'fixed');
  if (open.length === 0) return 'fixed';

  return open.some(({ details }) => details.severity === 'major') ? 'major' : 'minor';
}
