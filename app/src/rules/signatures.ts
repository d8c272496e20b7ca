import { isEmpty } from './restore/mergeRecord';
import type { JobDetails, JobWithRecords } from '../types/job';
import type { Signature } from '../types/signature';

export type SignedJob = Pick<JobWithRecords, 'job' | 'findings' | 'sheet' | 'signatures'>;

/** Returns what a report may print. That the customer was not on site stays true after a change. */
export function validSignatures(records: SignedJob): Signature[] {
  const content = contentToSign(records);

  return records.signatures.filter(
    (signature) => signature.isAbsent || (isComplete(signature) && !isOutdated(signature, content)),
  );
}

/** Tells whether a report would leave out a signature that somebody has drawn. */
export function hasUnprintedSignature(records: SignedJob): boolean {
  const valid = validSignatures(records);

  return records.signatures.some((signature) => isDrawn(signature) && !valid.includes(signature));
}

export function outdatedSignatures(records: SignedJob): Signature[] {
  const content = contentToSign(records);

  return records.signatures.filter((signature) => isOutdated(signature, content));
}

export function isDrawn({ strokes }: Signature): boolean {
  return strokes.length > 0;
}

export function lacksName(signature: Signature): boolean {
  return isDrawn(signature) && signature.name.trim() === '';
}

export function isComplete(signature: Signature): boolean {
  return isDrawn(signature) && !lacksName(signature);
}

export function isOutdated(signature: Signature, content: string): boolean {
  return isDrawn(signature) && signature.signedContent !== content;
}

/**
 * Returns the text that a signature keeps as its copy of the job. Saved signatures are compared with
 * it, so a change of its form would void them all.
 */
export function contentToSign({ job, findings, sheet }: Omit<SignedJob, 'signatures'>): string {
  const details: JobDetails = {
    title: job.title,
    taskType: job.taskType,
    activity: job.activity,
    liftLimitMs: job.liftLimitMs,
    date: job.date,
    customer: job.customer,
    orderNumber: job.orderNumber,
  };
  const ownFindings = findings.filter(({ state }) => state !== 'notChecked');
  const content = {
    ...details,
    turbineId: job.turbine.id,
    stateLeft: job.stateLeft,
    notes: job.notes,
    // The findings are keyed by their id, because another phone may list them in another order.
    findings: Object.fromEntries(
      ownFindings.map((finding) => [finding.id, { ...finding.details, state: finding.state }]),
    ),
    times: sheet.times,
    parts: sheet.parts,
    bolts: sheet.bolts,
  };

  return JSON.stringify(content, (_key, value: unknown) => toCanonical(value));
}

/** Empty fields are left out, so that a field which an update adds voids no signature. */
function toCanonical(value: unknown): unknown {
  if (typeof value === 'string') return value.normalize().trim();
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;

  const filled = Object.entries(value).filter(([, field]) => !isEmpty(field));

  return Object.fromEntries(filled.sort(([a], [b]) => (a < b ? -1 : 1)));
}
