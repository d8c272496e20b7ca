import { isEmpty } from './restore/mergeRecord';
import type { JobFinding } from '../types/finding';
import type { JobDetails, JobWithRecords } from '../types/job';
import type { Signature } from '../types/signature';

export type SignedJob = Pick<JobWithRecords, 'job' | 'findings' | 'sheet' | 'signatures'>;

interface SignedCopy {
  signedContent: string;
  signedFindings: Omit<JobFinding, 'photoIds'>[];
}

/** Returns what a report may print. That the customer was not on site stays true after a change. */
export function validSignatures(records: SignedJob): Signature[] {
  const copy = copyToSign(records);

  return records.signatures.filter(
    (signature) => signature.isAbsent || (isComplete(signature) && !isOutdated(signature, copy)),
  );
}

/** Tells whether a report would leave out a signature that somebody has drawn. */
export function hasUnprintedSignature(records: SignedJob): boolean {
  const valid = validSignatures(records);

  return records.signatures.some((signature) => isDrawn(signature) && !valid.includes(signature));
}

export function outdatedSignatures(records: SignedJob): Signature[] {
  const copy = copyToSign(records);

  return records.signatures.filter((signature) => isOutdated(signature, copy));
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

export function isOutdated(signature: Signature, copy: SignedCopy): boolean {
  const findings = signature.signedFindings ?? copy.signedFindings;
  const isSame =
    signature.signedContent === copy.signedContent &&
    toCanonicalJson(byId(findings)) === toCanonicalJson(byId(copy.signedFindings));

  return isDrawn(signature) && !isSame;
}

/**
 * Returns what a report prints now, which a new signature keeps as its copy. Other jobs can change
 * this job's list of findings. That must neither alter a signed report nor outdate its signature, so
 * a list that was signed with the same content is kept. If two such lists differ, the customer's wins.
 */
export function copyToSign(records: SignedJob): SignedCopy {
  const signedContent = contentToSign(records);
  const upToDate = records.signatures.filter(
    (signature) => isDrawn(signature) && signature.signedContent === signedContent,
  );
  const deciding = upToDate.find(({ role }) => role === 'customer') ?? upToDate[0];
  const signedFindings =
    deciding?.signedFindings ??
    records.findings.map(({ id, state, details, foundOn }) => ({ id, state, details, foundOn }));

  return { signedContent, signedFindings };
}

/** Returns the findings for a job's report. Photos are not signed, so they are the current ones. */
export function findingsAsSigned(records: SignedJob): JobFinding[] {
  if (!validSignatures(records).some(isDrawn)) return records.findings;

  const current = byId(records.findings);

  return copyToSign(records).signedFindings.map((finding) => ({
    ...finding,
    photoIds: current[finding.id]?.photoIds ?? [],
  }));
}

/**
 * Returns the text that a signature keeps as its copy of the job. Saved signatures are compared with
 * it, so a change of its form would make them all outdated.
 */
function contentToSign({ job, findings, sheet }: SignedJob): string {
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

  return toCanonicalJson({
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
  });
}

function byId<Item extends { id: string }>(items: Item[]): Record<string, Item> {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

function toCanonicalJson(content: object): string {
  return JSON.stringify(content, (_key, value: unknown) => toCanonical(value));
}

/** Empty fields are left out, so that a field which an update adds outdates no signature. */
function toCanonical(value: unknown): unknown {
  if (typeof value === 'string') return value.normalize().trim();
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;

  const filled = Object.entries(value).filter(([, field]) => !isEmpty(field));

  return Object.fromEntries(filled.sort(([a], [b]) => (a < b ? -1 : 1)));
}
