import { GROUND_WIND_HEIGHT_M } from '@turmlog/contract';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { gustTone, TONES } from '../../components/tones';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useFormat, useLocalizer } from '../../i18n/LocaleProvider';
import { hazardLabel, heightBasis, weatherAge } from '../../i18n/weatherTexts';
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

interface HazardsProps {
  context: WeatherContext;
  hasLimit: boolean;
}

export function HazardsNow({ context, hasLimit }: HazardsProps): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { weather, height } = context;
  const { hazards, tone } = judgeNow(context);

  return (
    <Column gap="icon">
      <Row wrap gap="xs">
        {hasLimit && hazards.length === 0 && <Badge tone={tone} label={t('hazards.none')} />}
        {hazards.map((hazard) => (
          <Badge
            key={hazard.kind}
            tone={hazardTone(hazard)}
            label={hazardLabel(hazard, localizer)}
          />
        ))}
        {!hasLimit && <Badge tone="unknown" label={t('windows.noPlan.noLimit')} />}
      </Row>
      <Text variant="small" color="textMuted">
        {joinDistinct(
          height === 'hub'
            ? t('favorites.hubGust', { height: format.length(weather.hubHeightM) })
            : t('weather.gustAt', { height: format.length(GROUND_WIND_HEIGHT_M) }),
          heightBasis(context, localizer),
          weatherAge(context, format),
        )}
      </Text>
    </Column>
  );
}
