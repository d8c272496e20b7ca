import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EarlierReports } from './EarlierReports';
import { HandedOver } from './HandedOver';
import { JobActions } from './JobActions';
import { JobDock } from './JobDock';
import { JobHeading } from './JobHeading';
import { JobRecords } from './JobRecords';
import { LmraSection } from './LmraSection';
import { Notes } from './Notes';
import { PhotoSection } from './PhotoSection';
import { SiteActions } from './SiteActions';
import { WindNow } from './WindNow';
import { ScrollBody } from '../../components/Screen';
import { useJobNotes } from '../../hooks/jobs/useJobs';
import type { Job } from '../../types/job';
import { TurbineCondition } from '../common/TurbineCondition';

export function JobBody({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const notes = useJobNotes(job);

  return (
    <>
      <ScrollBody>
        <JobHeading job={job} />
        <HandedOver jobId={job.id} />
        <WindNow job={job} />
        <SiteActions job={job} />
        {job.status === 'open' && (
          <TurbineCondition
            turbineId={job.turbine.id}
            onOpenFindings={() => navigation.navigate('JobFindings', { jobId: job.id })}
          />
        )}
        <LmraSection job={job} />
        <PhotoSection jobId={job.id} />
        <Notes notes={notes} />
        <JobRecords jobId={job.id} />
        <EarlierReports jobId={job.id} />
        <JobActions job={job} />
      </ScrollBody>
      <JobDock job={job} notes={notes} />
    </>
  );
}
