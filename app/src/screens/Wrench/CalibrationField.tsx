import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TypedWrench } from '../../types/torque';
import { OptionalDayField } from '../common/OptionalDayField';

export function CalibrationField({ control }: { control: Control<TypedWrench> }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'calibratedUntil' });

  return (
    <OptionalDayField
      label={t('calibration.label')}
      removeLabel={t('calibration.remove')}
      day={field.value}
      onChange={field.onChange}
    />
  );
}
