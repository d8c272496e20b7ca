import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLine } from '../../components/IconLine';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { OUTLOOK_TONES, TONES } from '../../components/tones';
import { useDayPlan } from '../../hooks/useDayPlan';
import { dotted } from '../../rules/dotted';
import type { ForecastDay } from '../../rules/weather/days';

export function WorkWindows({ day }: { day: ForecastDay }): ReactElement {
  const { t } = useTranslation();
  const { outlook, windows, obstacles } = useDayPlan(day);
  const tone = TONES[OUTLOOK_TONES[outlook]];

  const spans = windows.map(({ from, until }) => `${onTheHour(from)}–${onTheHour(until)}`);
  const causes = obstacles.map((obstacle) => t(`forecast.obstacle.${obstacle}`)).join(', ');

  return (
    <Column accessible>
      <IconLine icon={tone.icon} color={tone.onPanel}>
        {t(`forecast.lead.${outlook}`, { causes })}
      </IconLine>
      <Text variant={spans.length > 1 ? 'heading' : 'title'} color="onPanel">
        {spans.length > 0 ? dotted(...spans) : t(`forecast.outlook.${outlook}`)}
      </Text>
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
