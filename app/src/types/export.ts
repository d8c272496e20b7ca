import type { JobSummary } from './job';

export interface ExportOutcome {
  uri: string;
  kind: 'pdf' | 'zip';
  /** `zipNumber` counts the zips that the export has made so far. */
  zipNumber: number;
  /** `pdfNames` and `failed` cover this zip and all earlier ones. */
  pdfNames: string[];
  failed: JobSummary[];
  /** The PDFs of these jobs lack a signature that somebody has drawn. This covers only this zip. */
  withUnprintedSignature: JobSummary[];
  /** These jobs did not fit, and wait for the next zip. */
  remaining: JobSummary[];
}
