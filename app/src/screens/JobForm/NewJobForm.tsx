import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FarmTurbines } from './FarmTurbines';
import { JobFields } from './JobFields';
import { LikeLastJob } from './LikeLastJob';
import { ActionRow } from '../../components/ActionRow';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Dock } from '../../components/Dock';
import { ScrollBody } from '../../components/Screen';
import { useFarmTurbines } from '../../hooks/directory/useFarmTurbines';
import type { CreateJobs } from '../../hooks/jobs/useCreateJobs';
import {
  useSuggestedCustomer,
  useSuggestedTaskType,
  type JobForm,
} from '../../hooks/jobs/useJobForm';
import { useLastJob } from '../../hooks/jobs/useJobs';
import { nameAndSite } from '../../rules/turbineLabels';

interface Props {
  form: JobForm;
  create: CreateJobs;
  turbine: Turbine;
  /** Only the ticks in this turbine's farm count. */
  tickedIds: string[];
  onTick: (tickedIds: string[]) => void;
  onChangeTurbine: () => void;
}

export function NewJobForm({
  form,
  create,
  turbine,
  tickedIds,
  onTick,
  onChangeTurbine,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = form;
  const { dirtyFields } = useFormState({ control });
  const { data: lastJob } = useLastJob();
  const farm = useFarmTurbines(turbine);
  const suggestedCustomer = useSuggestedCustomer(form, farm);
  useSuggestedTaskType(form);

  const ticked = farm.filter(({ id }) => id !== turbine.id && tickedIds.includes(id));
  const turbines = [turbine, ...ticked];
  const hasTypedText = dirtyFields.title === true || dirtyFields.customer === true;

  return (
    <>
      <ScrollBody>
        <ListCard>
          <ActionRow
            icon="wind-turbine"
            title={nameAndSite(turbine)}
            detail={t('jobForm.changeTurbine')}
            onPress={onChangeTurbine}
          />
          {lastJob && !hasTypedText && (
            <LikeLastJob
              form={form}
              job={lastJob}
              customer={suggestedCustomer ?? lastJob.customer}
            />
          )}
        </ListCard>
        {farm.length > 1 && (
          <FarmTurbines
            farm={farm}
            firstId={turbine.id}
            tickedIds={ticked.map(({ id }) => id)}
            onTick={onTick}
          />
        )}
        <JobFields control={control} turbines={turbines} suggestedCustomer={suggestedCustomer} />
      </ScrollBody>
      <Dock>
        <Button
          label={
            turbines.length === 1
              ? t('jobForm.create')
              : t('jobForm.createSeveral', { count: turbines.length })
          }
          busy={create.isPending}
          onPress={() => void handleSubmit((details) => create.mutate({ details, turbines }))()}
        />
      </Dock>
    </>
  );
}
