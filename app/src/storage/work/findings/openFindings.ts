import { DETAIL_COLUMNS, FOUND_ON } from './entries';
import { entryOrder } from './entryOrder';
import type { SqlReader } from '../../../types/database';
import type { FindingDetails, OpenFinding } from '../../../types/finding';
import type { NamedTurbine } from '../../../types/stored';
import { readableTurbine, TURBINE_JSON } from '../readableTurbine';
import type { RowOf } from '../rows';

type Row = RowOf<Omit<OpenFinding, 'details'>> & FindingDetails & { turbineId: string };

/** Lists open findings in the order in which they were made. Without `turbineId`, it lists all. */
export async function listOpenFindings(db: SqlReader, turbineId?: string): Promise<OpenFinding[]> {
  const rows = await db.getAllAsync<Row>(
    `SELECT id, findings.turbineId, ${TURBINE_JSON} AS turbine,
       ${FOUND_ON} AS foundOn, ${DETAIL_COLUMNS},
       (SELECT jobId FROM findingEntries JOIN jobs ON jobs.id = jobId
        WHERE findingId = entry.findingId
        ORDER BY ${entryOrder('findingEntries', 'DESC')}) AS jobId
     FROM openFindings JOIN findingEntries AS entry USING (findingId, jobId)
     JOIN findings ON id = findingId
     ${turbineId ? 'WHERE openFindings.turbineId = ?' : ''}
     ORDER BY findings.rowid`,
    turbineId ? [turbineId] : [],
  );

  return rows.map(({ id, turbineId, turbine, foundOn, jobId, ...details }) => ({
    id,
    details,
    foundOn,
    turbine: readableTurbine(turbine) ?? namedById(turbineId),
    jobId,
  }));
}

function namedById(id: string): NamedTurbine {
  return { id, name: id, windFarm: null, municipality: null, district: null };
}
