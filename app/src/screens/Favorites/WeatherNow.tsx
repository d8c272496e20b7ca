import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { gustTone, TONES } from '../../components/tones';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useFormat, useLocalizer } from '../../i18n/LocaleProvider';
import { hazardLabel, weatherAge } from '../../i18n/weatherTexts';
import { hazardTone } from '../../rules/weather/hazards';
import { judgeNow } from '../../rules/weather/judge';
import type { WeatherContext } from '../../types/weather';

export function GustNow({ context }: { context: WeatherContext }): ReactElement {
  const format = useFormat();
  const judgement = judgeNow(context);
  const tone = gustTone(judgement);

  return (
    <Text variant="display" weight="medium" color={tone ? TONES[tone].onSurface : 'text'}>
      {format.gust(judgement.gustMs, context.limitMs)}
      <Text variant="caption" weight="medium" color="textMuted">{` ${format.windUnit}`}</Text>
    </Text>
  );
}

export function HazardsNow({ context }: { context: WeatherContext }): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { weather } = context;
  const { hazards, tone } = judgeNow(context);

  return (
    <Column gap="icon">
      <Row wrap gap="xs">
        {hazards.length === 0 && <Badge tone={tone} label={t('hazards.none')} />}
        {hazards.map((hazard) => (
          <Badge
            key={hazard.kind}
            tone={hazardTone(hazard)}
            label={hazardLabel(hazard, localizer)}
          />
        ))}
      </Row>
      <Text variant="small" color="textMuted">
        {joinDistinct(
          t('favorites.hubGust', { height: format.length(weather.hubHeightM) }),
          t(weather.hubHeightEstimated ? 'weather.estimated' : 'weather.calculated'),
          weatherAge(context, format),
        )}
      </Text>
    </Column>
  );
}
