import type { Conditions } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import { IconLine } from '../../components/IconLine';
import { Row } from '../../components/Layout';
import { useFormat } from '../../i18n/LocaleProvider';

interface Props {
  conditions: Conditions;
  visibilityM: number | null;
}

export function ConditionsStrip({ conditions, visibilityM }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  const item = (icon: IconName, label: string, value: string) => (
    <IconLine icon={icon} color="onPanel" aria-label={`${label} ${value}`}>
      {value}
    </IconLine>
  );

  return (
    <Row wrap justify="space-between" gap="s">
      {item('windsock', t('weather.direction'), format.direction(conditions.windDirectionDeg))}
      {item('thermometer', t('weather.temperature'), format.temperature(conditions.tempC))}
      {item('water-outline', t('weather.precipitation'), format.precipitation(conditions.precipMm))}
      {item('eye-outline', t('weather.visibility'), format.distance(visibilityM))}
    </Row>
  );
}
