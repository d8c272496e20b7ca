import type { ReactElement } from 'react';

import { useLocalizer } from '../../i18n/LocaleProvider';
import { hazardDetail, hazardLabel } from '../../i18n/weatherTexts';
import { hazardTone } from '../../rules/weather/hazards';
import type { Hazard, Judgement } from '../../types/weather';
import { IconLine } from '../IconLine';
import { Column } from '../Layout';
import { Text } from '../Text';
import { TONES } from '../tones';

/** This indent aligns a text with the text of the `IconLine` above it. */
export const ICON_LINE_INDENT = { paddingLeft: 24 };

type Judged = Pick<Judgement, 'tone' | 'hazards'>;

interface Look {
  on?: 'onPanel' | 'onSurface';
  variant?: 'caption' | 'label';
}

/** Names the worst hazard. It says "Below limit" only if there is none. */
export function WorstHazard({
  judgement,
  on = 'onPanel',
  variant = 'caption',
}: Look & { judgement: Judged }): ReactElement {
  const localizer = useLocalizer();
  const [worst] = judgement.hazards;
  const tone = TONES[worst ? hazardTone(worst) : judgement.tone];

  return (
    <IconLine icon={tone.icon} color={tone[on]} variant={variant} weight="semibold">
      {worst ? hazardLabel(worst, localizer) : localizer.t('hazards.none')}
    </IconLine>
  );
}

export function HazardLine({ hazard, on = 'onPanel' }: Look & { hazard: Hazard }): ReactElement {
  const tone = TONES[hazardTone(hazard)];

  return (
    <IconLine icon={tone.icon} color={tone[on]}>
      {hazardLabel(hazard, useLocalizer())}
    </IconLine>
  );
}

/**
 * Shows the detail of the worst hazard and lists all other hazards. It belongs under `WorstHazard`.
 */
export function FurtherHazards({ hazards }: Pick<Judgement, 'hazards'>): (ReactElement | null)[] {
  const localizer = useLocalizer();

  return hazards.map((hazard, index) => {
    const detail = hazardDetail(hazard, localizer);
    const isWorst = index === 0;
    if (isWorst && detail === null) return null;

    return (
      <Column key={hazard.kind} accessible>
        {!isWorst && <HazardLine hazard={hazard} />}
        {detail !== null && (
          <Text variant="caption" color="onPanel" style={!isWorst && ICON_LINE_INDENT}>
            {detail}
          </Text>
        )}
      </Column>
    );
  });
}
