import type { ReactElement } from 'react';

import { JobStatusLine } from './JobStatusLine';
import { JobCard, type JobCardProps } from '../../components/jobs/JobCard';
import { useLmraDraft } from '../../hooks/lmra/useLmraDraft';
import { useSituation } from '../../hooks/weather/useSituation';
import { jobStatus } from '../../rules/jobStatus';

export function JobRow({ job, now, ...card }: JobCardProps & { now: Date }): ReactElement {
  const situation = useSituation(job.turbineId);
  const { data: draft = null } = useLmraDraft(job.id);
  const status = jobStatus(job, situation, draft, now);
  const isStop = status.kind === 'lmra' && status.lmra.result === 'stop';

  return (
    <JobCard {...card} job={job} isStop={isStop}>
      <JobStatusLine job={job} status={status} isOnBand={isStop} now={now} />
    </JobCard>
  );
}
