import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Choices } from '../../components/Choices';
import { Section } from '../../components/Section';
import type { JobForm } from '../../hooks/jobs/useJobForm';
import { parseLimit } from '../../rules/weather/limit';
import { ACTIVITIES } from '../../types/lmra';
import { SpeedField } from '../common/SpeedField';

/** A second tap clears the activity. A crane lift adds the limit from its lift plan. */
export function ActivityFields({ control }: Pick<JobForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { field: activity } = useController({ control, name: 'activity' });
  const {
    field: { ref, value: liftLimit, onChange: setLiftLimit },
  } = useController({ control, name: 'liftLimit' });

  return (
    <>
      <Section title={t('lmra.activity')} aside={t('jobForm.activityHint')}>
        <Choices
          perRow={2}
          label={t('lmra.activity')}
          options={ACTIVITIES}
          getOptionLabel={(option) => t(`activities.${option}`)}
          value={activity.value}
          onChange={(option) => activity.onChange(option === activity.value ? null : option)}
        />
      </Section>
      {activity.value === 'crane' && (
        <SpeedField
          ref={ref}
          label={t('lmraForm.liftLimit')}
          text={liftLimit}
          parse={parseLimit}
          onChange={setLiftLimit}
        />
      )}
    </>
  );
}
