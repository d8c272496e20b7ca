import { listEntries } from './entries';
import { listFindingsToCheck } from './jobFindings';
import type { SqlReader } from '../../../types/database';
import { type EditableFinding, findingDetailsSchema } from '../../../types/finding';
import type { Job } from '../../../types/job';

const DETAIL_FIELDS = findingDetailsSchema.keyof().options;

export async function listEditableFindings(db: SqlReader, job: Job): Promise<EditableFinding[]> {
  const findings = await listFindingsToCheck(db, job);

  return Promise.all(
    findings.map(async (finding) => {
      const { id, state, details } = finding;
      if (state === 'new' || state === 'notChecked') {
        return { ...finding, isFoundInJob: state === 'new', isReworded: false };
      }

      const entries = await listEntries(db, id);
      const ownIndex = entries.findIndex(({ jobId }) => jobId === job.id);
      const previous = entries[ownIndex - 1];
      if (previous === undefined) return { ...finding, isFoundInJob: true, isReworded: false };

      const isReworded = DETAIL_FIELDS.some((field) => previous[field] !== details[field]);

      return { ...finding, isFoundInJob: false, isReworded };
    }),
  );
}
