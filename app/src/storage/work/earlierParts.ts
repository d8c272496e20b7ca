import type { SqlReader } from '../../types/database';
import type { EarlierPart } from '../../types/part';

/** Lists each distinct part of all jobs once, the latest first. A damaged list is passed over. */
export function listEarlierParts(db: SqlReader, exceptPartId: string): Promise<EarlierPart[]> {
  return db.getAllAsync<EarlierPart>(
    `SELECT part.value ->> 'name' AS name, part.value ->> 'articleNumber' AS articleNumber,
       part.value ->> 'unit' AS unit
     FROM serviceSheets JOIN jobs ON jobs.id = jobId,
       json_each(iif(json_valid(parts), parts, '[]')) AS part
     WHERE part.value ->> 'id' != ?
     GROUP BY name, articleNumber, unit
     ORDER BY max(jobs.date) DESC, count(*) DESC, name`,
    [exceptPartId],
  );
}
