import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActivityFields } from './ActivityFields';
import { TextField } from './TextField';
import { WeatherDownload } from './WeatherDownload';
import { Choices } from '../../components/Choices';
import { Column } from '../../components/Layout';
import { Section } from '../../components/Section';
import type { JobForm } from '../../hooks/jobs/useJobForm';
import { parseLimit } from '../../rules/weather/limit';
import { TASK_TYPES, type Job } from '../../types/job';
import type { StoredTurbine } from '../../types/stored';
import { DayField } from '../common/DayField';
import { WorkWindowLine } from '../common/WorkWindowLine';

interface Props {
  control: JobForm['control'];
  turbines: StoredTurbine[];
  suggestedCustomer?: string | null;
}

export function JobFields({ control, turbines, suggestedCustomer }: Props): ReactElement {
  const { t } = useTranslation();
  const { field: taskType } = useController({ control, name: 'taskType' });
  const { field: date } = useController({ control, name: 'date' });
  const [activity, liftLimit] = useWatch({ control, name: ['activity', 'liftLimit'] });
  const liftLimitMs = parseLimit(liftLimit).value;

  function chooseTaskType(type: Job['taskType']): void {
    taskType.onChange(type);
    // This marks the field as touched, so that the title no longer suggests its value.
    taskType.onBlur();
  }

  return (
    <>
      <TextField control={control} name="title" placeholder={t('jobForm.titlePlaceholder')} />
      <Section title={t('jobForm.taskType')}>
        <Choices
          perRow={2}
          label={t('jobForm.taskType')}
          options={TASK_TYPES}
          getOptionLabel={(type) => t(`taskTypes.${type}`)}
          value={taskType.value}
          onChange={chooseTaskType}
        />
      </Section>
      <ActivityFields control={control} />
      <Column gap="s">
        <DayField day={date.value} onChange={date.onChange} />
        <WorkWindowLine
          works={turbines.map((turbine) => ({ turbine, activity, liftLimitMs }))}
          date={date.value}
        />
        {turbines.map(({ id }) => (
          <WeatherDownload key={id} turbineId={id} />
        ))}
      </Column>
      <TextField
        control={control}
        name="customer"
        aside={t('common.optional')}
        suggestion={suggestedCustomer}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="orderNumber"
        aside={
          turbines.length === 1
            ? t('common.optional')
            : t('jobForm.optionalForAll', { count: turbines.length })
        }
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
