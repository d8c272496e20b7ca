import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { joinDistinct } from '../../i18n/joinDistinct';
import { partTitle } from '../../i18n/partTexts';
import { highlightMatch } from '../../rules/parts/suggestions';
import type { EarlierPart } from '../../types/part';

interface Props {
  parts: EarlierPart[];
  typed: string;
  onPick: (part: EarlierPart) => void;
}

export function PartSuggestions({ parts, typed, onPick }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (parts.length === 0) return null;

  function renderRow(part: EarlierPart): ReactElement {
    const unit = t(`parts.units.${part.unit}`, { count: 1 });
    const label = joinDistinct(part.name, part.articleNumber, unit);

    return (
      <Touchable key={label} aria-label={label} onPress={() => onPick(part)}>
        <Row gap="m" paddingX="l" paddingY="s">
          <Icon name="history" color="textMuted" />
          <Column grow>
            <Text>
              {highlightMatch(partTitle(part), typed).map(({ text, matched }, index) => (
                <Text key={index} weight={matched ? 'semibold' : 'regular'}>
                  {text}
                </Text>
              ))}
            </Text>
            <Text variant="caption" color="textMuted">
              {joinDistinct(part.name && part.articleNumber, unit)}
            </Text>
          </Column>
        </Row>
      </Touchable>
    );
  }

  return <ListCard>{parts.map(renderRow)}</ListCard>;
}
