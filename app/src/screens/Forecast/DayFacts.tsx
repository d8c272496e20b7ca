import { GROUND_WIND_HEIGHT_M, worstIcing } from '@turmlog/contract';
import type { ReactElement } from 'react';

import { ListCard } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { allKnown } from '../../rules/weather/daySummary';
import type { JudgedHour } from '../../rules/weather/windows';

export function DayFacts({
  hours,
  limitMs,
}: {
  hours: JudgedHour[];
  limitMs: number;
}): ReactElement {
  const { t, format } = useLocalizer();
  const conditions = hours.map((hour) => hour.conditions);
  const temperatures = allKnown(conditions.map(({ tempC }) => tempC));
  const hubWinds = allKnown(conditions.map(({ windHubMs }) => windHubMs));
  const groundGusts = allKnown(conditions.map(({ gustMs }) => gustMs));
  const rain = allKnown(conditions.map(({ precipMm }) => precipMm));
  const rainChances = allKnown(hours.map(({ precipProb }) => precipProb));

  const range = (values: number[], show: (value: number) => string) =>
    t('forecast.range', { from: show(Math.min(...values)), to: show(Math.max(...values)) });

  const facts = [
    {
      label: t('weather.temperature'),
      value: temperatures && range(temperatures, format.temperature),
    },
    { label: t('forecast.meanAtHub'), value: hubWinds && range(hubWinds, format.speed) },
    {
      label: t('forecast.highestGustAt', { height: format.length(GROUND_WIND_HEIGHT_M) }),
      value: groundGusts && `${format.gust(Math.max(...groundGusts), limitMs)} ${format.windUnit}`,
    },
    {
      label: t('weather.precipitation'),
      value:
        rain &&
        joinDistinct(
          format.precipitation(rain.reduce((sum, mm) => sum + mm, 0)),
          rainChances && t('forecast.chance', { percent: Math.max(...rainChances) }),
        ),
    },
    { label: t('forecast.icingRisk'), value: t(`hazards.icing.${worstIcing(conditions)}`) },
  ];

  return (
    <ListCard>
      {facts.map((fact) => (
        <FactRow key={fact.label} facts={[fact]} />
      ))}
    </ListCard>
  );
}
