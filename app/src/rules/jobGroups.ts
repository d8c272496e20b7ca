import { areNear, plainFarmName } from './sameFarm';
import { withoutFarmWords } from './turbineLabels';
import type { JobSummary, ListedTurbine } from '../types/job';
import type { PlannedWork } from '../types/plannedWork';

const MAX_UNSHORTENED_NAME_LENGTH = 13;
const REGISTER_DIGITS_SHOWN = 4;

/** A group holds the open or the done jobs of one day at one farm. */
export interface JobGroup {
  status: JobSummary['status'];
  /** The date is null for overdue jobs, which share a group whatever their day was. */
  date: string | null;
  site: string;
  jobs: [JobSummary, ...JobSummary[]];
}

/** The groups come in the order of their first jobs. Turbines without a farm go by municipality. */
export function groupJobs(jobs: JobSummary[], today: string): JobGroup[] {
  const groupsByKey = new Map<string, JobGroup[]>();

  for (const job of jobs) {
    const date = job.status === 'open' && job.date < today ? null : job.date;
    const { site, plainName } = placeOf(job);
    const key = [job.status, date, plainName].join();
    const namesakes = groupsByKey.get(key) ?? [];
    const group = namesakes.find(
      ({ jobs: [first] }) => first.turbine && job.turbine && areNear(first.turbine, job.turbine),
    );

    if (group) group.jobs.push(job);
    else groupsByKey.set(key, [...namesakes, { status: job.status, date, site, jobs: [job] }]);
  }

  return [...groupsByKey.values()].flat();
}

export function placeOf({ turbine, turbineLabel }: JobSummary): {
  site: string;
  plainName: string;
} {
  const farm = turbine?.windFarm ?? '';
  const plainName = plainFarmName(farm);
  if (plainName !== null) return { site: farm, plainName };

  const site = turbine?.municipality ?? turbine?.district ?? turbineLabel;
  return { site, plainName: site };
}

/** Returns as much of a turbine's name as tells it from the others under its farm's heading. */
export function nameInGroup({ turbine, turbineLabel }: JobSummary, group: JobSummary[]): string {
  if (turbine === null) return turbineLabel;

  const name = shortName(turbine);
  const namesakes = group
    .flatMap((job) => job.turbine ?? [])
    .filter((other) => other.id !== turbine.id && shortName(other) === name);
  if (namesakes.length === 0) return name;

  const hasTwin = namesakes.some((other) => other.name === turbine.name);
  return hasTwin ? `${name} …${turbine.id.slice(-REGISTER_DIGITS_SHOWN)}` : turbine.name;
}

function shortName(turbine: ListedTurbine): string {
  return turbine.name.length > MAX_UNSHORTENED_NAME_LENGTH
    ? withoutFarmWords(turbine)
    : turbine.name;
}

export function worksOf(jobs: JobSummary[]): PlannedWork[] {
  return jobs.flatMap(({ turbine, activity, liftLimitMs }) =>
    turbine ? { turbine, activity, liftLimitMs } : [],
  );
}
