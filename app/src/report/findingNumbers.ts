import type { JobFinding } from '../types/finding';

export interface NumberedFinding extends JobFinding {
  number: number;
}

const STATE_RANKS = { new: 0, stillThere: 1, fixed: 2, notChecked: 3 };
const SEVERITY_RANKS = { major: 0, minor: 1 };

/** Sorts a job's findings by state and then by severity, and numbers them for the whole report. */
export function numberFindings(findings: JobFinding[]): NumberedFinding[] {
  return [...findings]
    .sort(
      (a, b) =>
        STATE_RANKS[a.state] - STATE_RANKS[b.state] ||
        SEVERITY_RANKS[a.details.severity] - SEVERITY_RANKS[b.details.severity],
    )
    .map((finding, index) => ({ ...finding, number: index + 1 }));
}
