import { groupByFarm, nameInFarm } from './farmGroups';
import type { JobSummary } from '../types/job';
import type { PlannedWork } from '../types/plannedWork';

/** A group holds the open or the done jobs of one day at one farm. */
export interface JobGroup {
  status: JobSummary['status'];
  /** The date is null for overdue jobs, which share a group whatever their day was. */
  date: string | null;
  site: string;
  jobs: [JobSummary, ...JobSummary[]];
}

export function groupJobs(jobs: JobSummary[], today: string): JobGroup[] {
  const dateOf = ({ status, date }: JobSummary) =>
    status === 'open' && date < today ? null : date;
  const groups = groupByFarm(jobs, (job) => [job.status, dateOf(job)].join());

  return groups.map(({ site, items }) => ({
    status: items[0].status,
    date: dateOf(items[0]),
    site,
    jobs: items,
  }));
}

export function nameInGroup({ turbine, turbineLabel }: JobSummary, group: JobSummary[]): string {
  const neighbours = group.flatMap((job) => job.turbine ?? []);

  return turbine ? nameInFarm(turbine, neighbours) : turbineLabel;
}

export function worksOf(jobs: JobSummary[]): PlannedWork[] {
  return jobs.flatMap(({ turbine, activity, liftLimitMs }) =>
    turbine ? { turbine, activity, liftLimitMs } : [],
  );
}
