import { DETAIL_COLUMNS, FOUND_ON } from './entries';
import type { SqlReader } from '../../../types/database';
import type { FindingDetails, OpenFinding } from '../../../types/finding';
import type { RowOf } from '../rows';
import { turbineFromJson } from '../turbineJson';

type Row = RowOf<Omit<OpenFinding, 'details'>> & FindingDetails;

/** Lists open findings in the order in which they were made. Without `turbineId`, it lists all. */
export async function listOpenFindings(db: SqlReader, turbineId?: string): Promise<OpenFinding[]> {
  const rows = await db.getAllAsync<Row>(
    `SELECT id, turbine, ${FOUND_ON} AS foundOn, ${DETAIL_COLUMNS},
       (SELECT jobId FROM findingEntries JOIN jobs ON jobs.id = jobId
        WHERE findingId = entry.findingId
        ORDER BY state = 'new', day DESC, jobCreatedAt DESC) AS jobId
     FROM openFindings JOIN findingEntries AS entry USING (findingId, jobId)
     JOIN findings ON id = findingId
     ${turbineId ? 'WHERE openFindings.turbineId = ?' : ''}
     ORDER BY findings.rowid`,
    turbineId ? [turbineId] : [],
  );

  return rows.map(({ id, turbine, foundOn, jobId, ...details }) => ({
    id,
    details,
    foundOn,
    turbine: turbineFromJson(turbine),
    jobId,
  }));
}
