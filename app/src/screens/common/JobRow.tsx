import type { ReactElement } from 'react';

import { JobCard } from '../../components/jobs/JobCard';
import { useSituation } from '../../hooks/useSituation';
import { isGoOfToday, lmraStatus } from '../../rules/lmra/status';
import type { JobSummary } from '../../types/job';

interface Props {
  job: JobSummary;
  now: Date;
  onPress: () => void;
}

/** Only a go of today depends on the weather, so the other rows of a list read none. */
export function JobRow(props: Props): ReactElement {
  const { job, now } = props;
  const hasGo = job.latestLmra !== null && isGoOfToday(job.latestLmra, now);

  return hasGo ? <JobRowWithGo {...props} /> : <JobCard {...props} />;
}

function JobRowWithGo(props: Props): ReactElement {
  const { id, turbineId } = props.job;
  const situation = useSituation(turbineId);
  const go = situation?.recentLmras.findLast(({ jobId }) => jobId === id);

  return <JobCard {...props} lmraStatus={go && lmraStatus(go, situation)} />;
}
