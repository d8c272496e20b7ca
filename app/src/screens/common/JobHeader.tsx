import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BackHeader } from '../../components/BackHeader';
import { useJob } from '../../hooks/jobs/useJobs';
import { nameAndSite } from '../../rules/turbineLabels';
import { EmergencyPill } from '../Frame/EmergencyPill';

/** The header of a part of a job names the job's turbine, and has its emergency button. */
export function JobHeader({ jobId, title }: { jobId: string; title: string }): ReactElement {
  const navigation = useNavigation();
  const turbine = useJob(jobId).data?.turbine;

  return (
    <BackHeader
      title={title}
      subtitle={turbine && nameAndSite(turbine)}
      onBack={() => navigation.goBack()}
    >
      <EmergencyPill turbine={turbine} />
    </BackHeader>
  );
}
