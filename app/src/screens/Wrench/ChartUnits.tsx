import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { PRESSURE_UNITS, TORQUE_UNITS, type TypedWrench } from '../../types/torque';

export function ChartUnits({ control }: { control: Control<TypedWrench> }): ReactElement {
  const { t } = useTranslation();
  const { field: pressureUnit } = useController({ control, name: 'pressureUnit' });
  const { field: torqueUnit } = useController({ control, name: 'torqueUnit' });

  return (
    <Section title={t('wrenches.units')}>
      <Segments
        label={t('wrenches.pressureUnit')}
        options={PRESSURE_UNITS}
        getOptionLabel={(unit) => unit}
        value={pressureUnit.value}
        onChange={pressureUnit.onChange}
      />
      <Segments
        label={t('torque.unit')}
        options={TORQUE_UNITS}
        getOptionLabel={(unit) => unit}
        value={torqueUnit.value}
        onChange={torqueUnit.onChange}
      />
    </Section>
  );
}
