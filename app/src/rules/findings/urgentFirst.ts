import { isOverdue } from './isOverdue';
import type { OpenFinding } from '../../types/finding';

/** Puts overdue findings first, then major ones, and otherwise the oldest. */
export function urgentFirst(findings: OpenFinding[], today: string): OpenFinding[] {
  const overdue = ({ details }: OpenFinding) => Number(isOverdue(details.dueDate, today));
  const major = ({ details }: OpenFinding) => Number(details.severity === 'major');

  return [...findings].sort(
    (a, b) => overdue(b) - overdue(a) || major(b) - major(a) || a.foundOn.localeCompare(b.foundOn),
  );
}
