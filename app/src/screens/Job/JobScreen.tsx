import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JobBody } from './JobBody';
import { BackHeader } from '../../components/BackHeader';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useJob } from '../../hooks/jobs/useJobs';
import type { ScreenProps } from '../../types/navigation';
import { WithJob } from '../common/WithJob';
import { EmergencyPill } from '../Frame/EmergencyPill';

export function JobScreen({ navigation, route }: ScreenProps<'Job'>): ReactElement {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const turbine = useJob(jobId).data?.turbine;

  return (
    <Screen>
      <BackHeader onBack={() => navigation.goBack()}>
        <EmergencyPill turbine={turbine} />
        <IconButton
          icon="pencil-outline"
          label={t('jobs.edit')}
          onPress={() => navigation.navigate('EditJob', { jobId })}
        />
      </BackHeader>
      <WithJob jobId={jobId}>{(job) => <JobBody job={job} />}</WithJob>
    </Screen>
  );
}
