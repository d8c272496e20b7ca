import type { Position, Turbine } from '@turmlog/contract';
import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from './Layout';
import { StatusLabel } from './StatusLabel';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { joinDistinct } from '../i18n/joinDistinct';
import { useLocalizer } from '../i18n/LocaleProvider';
import { distanceM } from '../rules/geo';
import { highlight } from '../rules/search/highlight';
import { makeOf, siteOf } from '../rules/turbineLabels';

const MIN_HEIGHT = 74;

interface Props {
  turbine: Turbine;
  /** The words of this search term are shown in bold. */
  term?: string;
  /** With a position, the row shows how far away the turbine is. */
  distanceFrom?: Position | null;
  /** This text tells the turbine apart from others with the same label in its list. */
  distinction: string | null;
  /** `towerId` is the tower ID from the user's site notes. */
  towerId?: string;
  onPress: () => void;
}

export function TurbineRow({
  turbine,
  term = '',
  distanceFrom,
  distinction,
  towerId,
  onPress,
}: Props): ReactElement {
  const { t, format } = useLocalizer();
  const site = siteOf(turbine);
  const facts = joinDistinct(
    makeOf(turbine),
    turbine.ratedPowerKw === null ? null : format.power(turbine.ratedPowerKw),
    turbine.municipality === site ? null : turbine.municipality,
  );
  // The distinction may be a fact that the row shows anyway, such as the municipality.
  const isAlreadyShown = distinction !== null && facts.includes(distinction);
  const addition = joinDistinct(
    towerId === undefined ? null : t('search.towerId', { towerId }),
    isAlreadyShown ? null : distinction,
  );

  return (
    <Touchable background="surface" style={{ minHeight: MIN_HEIGHT }} onPress={onPress}>
      <Column gap="hair" paddingX="l" paddingY="m">
        <Row gap="s" align="flex-start">
          <Text variant="label" grow>
            {turbine.name}
            {'  '}
            <Text variant="caption">{withMatchesBold(site, term)}</Text>
          </Text>
          <StatusLabel status={turbine.status} />
        </Row>
        <Row gap="s" align="flex-start">
          <Text variant="caption" color="textMuted" grow>
            {withMatchesBold(facts, term)}
          </Text>
          {distanceFrom && (
            <Text variant="caption" weight="medium">
              {format.distance(distanceM(distanceFrom, turbine))}
            </Text>
          )}
        </Row>
        {addition !== '' && (
          <Text variant="caption" weight="medium">
            {addition}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

function withMatchesBold(label: string, term: string): ReactNode[] {
  return highlight(label, term).map(({ text, matched }, index) =>
    matched ? (
      <Text key={index} variant="caption" weight="semibold">
        {text}
      </Text>
    ) : (
      text
    ),
  );
}
