import type { OpenFinding } from './finding';

export interface OpenCounts {
  open: number;
  overdue: number;
  major: number;
}

export interface FarmFindings {
  /** The site is the farm's name, or the municipality for turbines without a farm. */
  site: string;
  findings: OpenFinding[];
}

export interface FindingPage {
  /** The counts cover all open findings, also those of the farms that are not read yet. */
  counts: OpenCounts;
  farms: FarmFindings[];
}
