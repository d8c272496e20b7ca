import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JobFields } from './JobFields';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { IconLine } from '../../components/IconLine';
import { Screen, ScrollBody } from '../../components/Screen';
import { useConfirmLeave } from '../../hooks/common/useConfirmLeave';
import { useJobForm } from '../../hooks/jobs/useJobForm';
import { useChangeJob } from '../../hooks/jobs/useJobs';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { nameAndSite } from '../../rules/turbineLabels';
import type { Job } from '../../types/job';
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
  const { t, format } = useLocalizer();
  const navigation = useNavigation();
  const change = useChangeJob(job.id);
  const { control, formState, handleSubmit } = useJobForm({
    ...job,
    liftLimit: job.liftLimitMs === null ? '' : format.fieldNumber(job.liftLimitMs),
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
        <JobFields control={control} turbines={[job.turbine]} />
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
