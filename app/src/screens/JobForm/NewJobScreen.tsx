import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { JobFields } from './JobFields';
import { ActionRow } from '../../components/ActionRow';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Dock } from '../../components/Dock';
import { Screen, ScrollBody } from '../../components/Screen';
import { useServices } from '../../contexts/ServicesContext';
import { useConfirmLeave } from '../../hooks/common/useConfirmLeave';
import { useCreateJob, useLastJob } from '../../hooks/jobs/useJobs';
import { joinDistinct } from '../../i18n/joinDistinct';
import { berlinDay } from '../../rules/berlin';
import { jobDetailsSchema } from '../../rules/jobDetails';
import { nameAndSite } from '../../rules/turbineLabels';
import type { Job, JobDetails } from '../../types/job';
import type { ScreenProps } from '../../types/navigation';
import { TurbinePicker } from '../common/TurbinePicker';
import { WithTurbine } from '../common/WithTurbine';

export function NewJobScreen({ navigation, route }: ScreenProps<'NewJob'>): ReactElement {
  const { t } = useTranslation();
  const { now } = useServices();
  const create = useCreateJob();
  const { data: lastJob } = useLastJob();
  const [turbineId, setTurbineId] = useState(route.params.turbineId ?? null);
  const { control, formState, handleSubmit, setValue } = useForm<JobDetails>({
    resolver: zodResolver(jobDetailsSchema),
    defaultValues: {
      title: '',
      taskType: 'service',
      date: berlinDay(now()),
      customer: '',
      orderNumber: '',
    },
  });

  const jobId = create.data;
  useConfirmLeave(formState.isDirty && jobId === undefined);
  useEffect(() => {
    if (jobId !== undefined) navigation.replace('Job', { jobId });
  }, [jobId, navigation]);

  /**
   * Copies all but the date and the order number, because a crew often repeats the same work at the
   * next turbine under a new order.
   */
  function copyFrom(job: Job): void {
    for (const field of ['title', 'taskType', 'customer'] as const)
      setValue(field, job[field], { shouldDirty: true, shouldValidate: true });
  }

  const hasTypedText =
    formState.dirtyFields.title === true || formState.dirtyFields.customer === true;

  return (
    <Screen>
      <BackHeader
        title={t('jobs.new')}
        subtitle={turbineId === null ? t('jobForm.whichTurbine') : undefined}
        onBack={() => navigation.goBack()}
      />
      {turbineId === null ? (
        <TurbinePicker onPick={({ id }) => setTurbineId(id)} />
      ) : (
        <WithTurbine turbineId={turbineId}>
          {(turbine) => (
            <>
              <ScrollBody>
                <ListCard>
                  <ActionRow
                    icon="wind-turbine"
                    title={nameAndSite(turbine)}
                    detail={t('jobForm.changeTurbine')}
                    onPress={() => setTurbineId(null)}
                  />
                  {lastJob && !hasTypedText && (
                    <ActionRow
                      kind="acts"
                      icon="content-copy"
                      title={t('jobForm.likeLast')}
                      detail={joinDistinct(
                        lastJob.title,
                        t(`taskTypes.${lastJob.taskType}`),
                        lastJob.customer,
                      )}
                      onPress={() => copyFrom(lastJob)}
                    />
                  )}
                </ListCard>
                <JobFields control={control} />
              </ScrollBody>
              <Dock>
                <Button
                  label={t('jobForm.create')}
                  busy={create.isPending}
                  onPress={() =>
                    void handleSubmit((details) => create.mutate({ ...details, turbine }))()
                  }
                />
              </Dock>
            </>
          )}
        </WithTurbine>
      )}
    </Screen>
  );
}
