import { listOpenFindings } from './openFindings';
import { groupByFarm } from '../../../rules/farmGroups';
import { urgentFirst } from '../../../rules/findings/urgentFirst';
import type { SqlReader } from '../../../types/database';
import type { OpenFinding } from '../../../types/finding';
import type { FarmFindings, FindingPage, OpenCounts } from '../../../types/findingPage';
import { readableTurbine, TURBINE_JSON } from '../readableTurbine';

export const INITIAL_FINDING_COUNT = 30;

interface PageOptions {
  turbineId?: string;
  /** The page ends with the farm that reaches this number of findings. */
  limit?: number;
}

/** A site has the turbines with the same farm name in one municipality. A farm can have several. */
interface SiteRow extends OpenCounts {
  turbineIds: string;
  /** One of the turbines stands for the site. */
  turbineId: string;
  turbine: string;
}

/** Counts all open findings, and reads those of the first farms. */
export async function readFindingPage(
  db: SqlReader,
  today: string,
  { turbineId, limit = INITIAL_FINDING_COUNT }: PageOptions = {},
): Promise<FindingPage> {
  const sites = await listSites(db, today, turbineId);
  const total = (count: keyof OpenCounts) => sites.reduce((sum, site) => sum + site[count], 0);
  const groups = groupByFarm(
    sites.map((site) => {
      const turbine = readableTurbine(site.turbine);
      return { ...site, turbine, turbineLabel: turbine?.name ?? site.turbineId };
    }),
  );

  const farms: FarmFindings[] = [];
  let readCount = 0;
  for (const { site, items } of groups) {
    if (readCount >= limit) break;

    const findings: OpenFinding[] = [];
    for (const id of items.flatMap(({ turbineIds }) => turbineIds.split(',')))
      findings.push(...(await listOpenFindings(db, id)));

    farms.push({ site, findings: urgentFirst(findings, today) });
    readCount += findings.length;
  }

  return {
    counts: { open: total('open'), overdue: total('overdue'), major: total('major') },
    farms,
  };
}

/** Sites with an overdue finding come first, then those with a major one, and then the rest by name. */
function listSites(db: SqlReader, today: string, turbineId?: string): Promise<SiteRow[]> {
  return db.getAllAsync(
    `WITH turbines AS (
       SELECT turbineId, findingId, count(*) AS open,
              total(dueDate < ?) AS overdue, -- This is \`isOverdue\` in SQL.
              total(severity = 'major') AS major
       FROM openFindings ${turbineId ? 'WHERE turbineId = ?' : ''}
       GROUP BY turbineId),
     copies AS (
       SELECT turbines.*, ${TURBINE_JSON} AS turbine FROM turbines JOIN findings ON id = findingId)
     SELECT group_concat(turbineId) AS turbineIds, turbineId, turbine,
            sum(open) AS open, sum(overdue) AS overdue, sum(major) AS major
     FROM copies
     GROUP BY json_extract(turbine, '$.windFarm', '$.municipality', '$.district')
     ORDER BY sum(overdue) = 0, sum(major) = 0,
              coalesce(turbine ->> 'windFarm', turbine ->> 'municipality')`,
    turbineId ? [today, turbineId] : [today],
  );
}
