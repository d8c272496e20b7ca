import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DifferenceValue } from './DifferenceValue';
import { OptionRow } from './OptionRow';
import { ListCard } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { joinDistinct } from '../../i18n/joinDistinct';
import type { DifferenceText, FieldText } from '../../i18n/restore/differenceText';
import { space } from '../../theme/metrics';
import type { Choice } from '../../types/restore';

interface Props {
  text: DifferenceText;
  canKeepBoth: boolean;
  choice: Choice | undefined;
  onChoose: (choice: Choice) => void;
}

export function DifferenceCard({ text, canKeepBoth, choice, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const { subject, onPhone, inFile } = text;

  const renderSide = (side: Choice, own: FieldText, other: FieldText) => (
    <OptionRow
      role="radio"
      label={joinDistinct(t(`restore.choice.${side}`), spokenValue(own))}
      checked={choice === side}
      onPress={() => onChoose(side)}
    >
      <Text variant="small" color="textMuted">
        {t(`restore.choice.${side}`)}
      </Text>
      <DifferenceValue text={own} otherSide={other} />
    </OptionRow>
  );

  return (
    <Column role="radiogroup" aria-label={joinDistinct(onPhone.label, subject)}>
      <ListCard>
        <Row wrap justify="space-between" paddingX="l" paddingY="m" style={styles.heading}>
          <Text variant="label">{onPhone.label}</Text>
          <Text variant="caption" color="textMuted">
            {subject}
          </Text>
        </Row>
        {renderSide('phone', onPhone, inFile)}
        {renderSide('file', inFile, onPhone)}
        {canKeepBoth && (
          <OptionRow
            role="radio"
            label={t('restore.choice.both')}
            checked={choice === 'both'}
            onPress={() => onChoose('both')}
          >
            <Text>{t('restore.choice.both')}</Text>
          </OptionRow>
        )}
      </ListCard>
    </Column>
  );
}

function spokenValue({ label, value }: FieldText): string {
  if (Array.isArray(value)) return value.join('\n');

  return typeof value === 'string' ? value : label;
}

const styles = StyleSheet.create({ heading: { columnGap: space.m } });
