import type { ReactElement } from 'react';

import { LimitStepper } from './LimitStepper';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { useSettings } from '../../contexts/SettingsContext';
import { useChangeSettings } from '../../hooks/settings/useChangeSettings';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { EXPOSED_ACTIVITIES } from '../../types/lmra';

export function LimitSettings(): ReactElement {
  const { t, format } = useLocalizer();
  const { windLimitMs, activityLimitsMs } = useSettings();
  const change = useChangeSettings();

  return (
    <Section title={t('settings.work')}>
      <ListCard>
        <LimitStepper
          label={t('settings.windLimit')}
          detail={t('settings.windLimitHint')}
          limitMs={windLimitMs}
          onChange={(limitMs) => change({ windLimitMs: limitMs })}
        />
        {EXPOSED_ACTIVITIES.map((activity) => (
          <LimitStepper
            key={activity}
            label={t(`activities.${activity}`)}
            detail={
              activityLimitsMs[activity] > windLimitMs
                ? t('settings.activityLimitCapped', { limit: format.speed(windLimitMs) })
                : t('settings.activityLimitHint')
            }
            limitMs={activityLimitsMs[activity]}
            onChange={(limitMs) =>
              change({ activityLimitsMs: { ...activityLimitsMs, [activity]: limitMs } })
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
