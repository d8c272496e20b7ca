import type { ReactElement } from 'react';

import { IconLine } from '../../components/IconLine';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TONES } from '../../components/tones';
import { HazardLine } from '../../components/weather/HazardLine';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { hazardLabels } from '../../i18n/weatherTexts';
import type { DayPlan } from '../../rules/weather/windows';

export function WorkWindows({ plan }: { plan: DayPlan }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { outlook, windows, cautions, obstacles } = plan;
  const tone = TONES[plan.tone];

  const spans = windows.map(
    ({ from, until, startsNow }) =>
      `${startsNow ? t('forecast.now') : onTheHour(from)}–${onTheHour(until)}`,
  );
  const causes = hazardLabels(obstacles, localizer);

  return (
    <Column accessible testID="work-windows">
      <IconLine icon={tone.icon} color={tone.onPanel}>
        {t(`forecast.lead.${outlook}`, { causes })}
      </IconLine>
      <Text variant={spans.length > 1 ? 'heading' : 'title'} color="onPanel">
        {spans.length > 0 ? joinDistinct(...spans) : t(`forecast.outlook.${outlook}`)}
      </Text>
      {cautions.map((hazard) => (
        <HazardLine key={hazard.kind} hazard={hazard} />
      ))}
      {outlook === 'partly' && (
        <Text variant="caption" color="onPanelMuted">
          {t('forecast.otherHours', { causes })}
        </Text>
      )}
    </Column>
  );
}

function onTheHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}
