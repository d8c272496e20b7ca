import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { JobFields } from './JobFields';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { IconLine } from '../../components/IconLine';
import { Screen, ScrollBody } from '../../components/Screen';
import { useConfirmLeave } from '../../hooks/common/useConfirmLeave';
import { useChangeJob } from '../../hooks/jobs/useJobs';
import { jobDetailsSchema } from '../../rules/jobDetails';
import { nameAndSite } from '../../rules/turbineLabels';
import type { Job, JobDetails } from '../../types/job';
import type { ScreenProps } from '../../types/navigation';
import { WithJob } from '../common/WithJob';

export function EditJobScreen({ navigation, route }: ScreenProps<'EditJob'>): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <BackHeader title={t('jobs.edit')} onBack={() => navigation.goBack()} />
      <WithJob jobId={route.params.jobId}>{(job) => <EditForm job={job} />}</WithJob>
    </Screen>
  );
}

function EditForm({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const change = useChangeJob(job.id);
  const { control, formState, handleSubmit } = useForm<JobDetails>({
    resolver: zodResolver(jobDetailsSchema),
    defaultValues: job,
  });

  useConfirmLeave(formState.isDirty && !change.isSuccess);
  useEffect(() => {
    if (change.isSuccess) navigation.goBack();
  }, [change.isSuccess, navigation]);

  return (
    <>
      <ScrollBody>
        <IconLine icon="wind-turbine" color="textMuted">
          {nameAndSite(job.turbine)}
        </IconLine>
        <JobFields control={control} />
      </ScrollBody>
      <Dock>
        <Button
          label={t('jobForm.save')}
          busy={change.isPending}
          onPress={() => void handleSubmit((details) => change.mutate(details))()}
        />
      </Dock>
    </>
  );
}
