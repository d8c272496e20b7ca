import type { ComponentProps, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import type { JobForm } from '../../hooks/jobs/useJobForm';
import { MAX_JOB_TEXT_LENGTH } from '../../rules/jobDetails';
import { space } from '../../theme/metrics';

interface Props extends Omit<ComponentProps<typeof Field>, 'label'> {
  control: JobForm['control'];
  name: 'title' | 'customer' | 'orderNumber';
  /** While the field holds this text from the farm's last job, it says so and can be cleared with a tap. */
  suggestion?: string | null;
}

export function TextField({ control, name, aside, suggestion, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  const isSuggested = value === suggestion;
  const problem =
    fieldState.error?.type === 'too_big'
      ? t('jobForm.tooLong', { max: MAX_JOB_TEXT_LENGTH, length: value.trim().length })
      : t('jobForm.missing');

  return (
    <Field
      ref={ref}
      label={t(`jobForm.${name}`)}
      aside={isSuggested ? t('jobForm.suggested') : aside}
      value={value}
      after={
        isSuggested && (
          <Column style={{ marginRight: -space.m }}>
            <IconButton
              icon="close"
              color="textMuted"
              label={t('jobForm.clearSuggestion')}
              onPress={() => onChange('')}
            />
          </Column>
        )
      }
      error={fieldState.invalid ? problem : undefined}
      onChangeText={onChange}
      {...props}
    />
  );
}
