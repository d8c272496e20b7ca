import type { ReactElement } from 'react';

import { JobCard } from '../../components/jobs/JobCard';
import { useSituation } from '../../hooks/weather/useSituation';
import { activeStops } from '../../rules/lmra/recent';
import { isGoOfToday, lmraStatus } from '../../rules/lmra/status';
import type { JobSummary } from '../../types/job';

interface Props {
  job: JobSummary;
  now: Date;
  onPress: () => void;
}

/**
 * Only a job with a go from today or with a stop depends on the turbine's situation, so other rows
 * do not query it.
 */
export function JobRow(props: Props): ReactElement {
  const { job, now } = props;
  if (job.latestLmra !== null && isGoOfToday(job.latestLmra, now))
    return <JobRowWithGo {...props} />;

  return job.stopCount > 0 ? <JobRowWithStop {...props} /> : <JobCard {...props} />;
}

function JobRowWithGo(props: Props): ReactElement {
  const { id, turbineId } = props.job;
  const situation = useSituation(turbineId);
  const go = situation?.recentLmras.findLast(({ jobId }) => jobId === id);

  return <JobCard {...props} lmraStatus={go && lmraStatus(go, situation)} />;
}

/**
 * The row shows a stop that still stands, even if a wrong clock dated the job's last LMRA to
 * another day.
 */
function JobRowWithStop({ job, ...props }: Props): ReactElement {
  const situation = useSituation(job.turbineId);
  const stops = activeStops(situation?.recentLmras ?? [], props.now);
  const latestLmra = stops.findLast(({ jobId }) => jobId === job.id) ?? job.latestLmra;

  return <JobCard {...props} job={{ ...job, latestLmra }} />;
}
