import { parseStored } from './parseStored';
import type { EarlierJoints } from '../../types/boltEntry';
import type { SqlReader } from '../../types/database';
import type { Job } from '../../types/job';
import { serviceSheetSchema } from '../../types/serviceSheet';

type Row = Record<'title' | 'turbineLabel' | 'date' | 'bolts', string>;

const SAME_TURBINE = 'turbineId = ?';

/** A damaged turbine has no type, and neither has one whose model is unknown. */
const SAME_TYPE = `turbineId <> ? AND CASE WHEN json_valid(turbine) THEN
  json_extract(turbine, '$.manufacturer') IS ? AND json_extract(turbine, '$.model') = ? END`;

/** Lists the last joints at the job's turbine, and then the last at another turbine of its type. */
export async function listEarlierJoints(
  db: SqlReader,
  job: Job,
  today: string,
): Promise<EarlierJoints[]> {
  const { id, manufacturer, model } = job.turbine;

  async function findLast(
    source: EarlierJoints['source'],
    condition: string,
    values: (string | null)[],
  ): Promise<EarlierJoints | null> {
    const row = await db.getFirstAsync<Row>(
      `SELECT title, turbineLabel, date, bolts FROM serviceSheets JOIN jobs ON jobs.id = jobId
       WHERE jobId <> ? AND date <= max(?, ?) AND bolts <> '[]' AND ${condition}
       ORDER BY date DESC, createdAt DESC LIMIT 1`,
      [job.id, job.date, today, ...values],
    );

    return row && { ...row, source, bolts: parseStored(serviceSheetSchema.shape.bolts, row.bolts) };
  }

  return [
    await findLast('turbine', SAME_TURBINE, [id]),
    await findLast('type', SAME_TYPE, [id, manufacturer, model]),
  ].filter((found) => found !== null);
}
