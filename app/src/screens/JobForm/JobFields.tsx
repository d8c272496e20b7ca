import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DayField } from './DayField';
import { Choices } from '../../components/Choices';
import { Field } from '../../components/Field';
import { Section } from '../../components/Section';
import { MAX_JOB_TEXT_LENGTH } from '../../rules/jobDetails';
import { TASK_TYPES, type JobDetails } from '../../types/job';

export function JobFields({ control }: { control: Control<JobDetails> }): ReactElement {
  const { t } = useTranslation();
  const { field: taskType } = useController({ control, name: 'taskType' });
  const { field: date } = useController({ control, name: 'date' });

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
          onChange={taskType.onChange}
        />
      </Section>
      <DayField day={date.value} onChange={date.onChange} />
      <TextField
        control={control}
        name="customer"
        aside={t('common.optional')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="orderNumber"
        aside={t('common.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}

interface TextFieldProps extends Omit<ComponentProps<typeof Field>, 'label'> {
  control: Control<JobDetails>;
  name: 'title' | 'customer' | 'orderNumber';
}

function TextField({ control, name, ...props }: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  const problem =
    fieldState.error?.type === 'too_big'
      ? t('jobForm.tooLong', { max: MAX_JOB_TEXT_LENGTH, length: value.trim().length })
      : t('jobForm.missing');

  return (
    <Field
      ref={ref}
      label={t(`jobForm.${name}`)}
      value={value}
      error={fieldState.invalid ? problem : undefined}
      onChangeText={onChange}
      {...props}
    />
  );
}
