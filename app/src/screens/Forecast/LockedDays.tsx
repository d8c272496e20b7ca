import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconLine } from '../../components/IconLine';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../i18n/LocaleProvider';
import { radius } from '../../theme/metrics';

/**
 * Locked days are drawn as blank bars, because a blur can be read through and Android draws none.
 */
export function LockedDays({
  dates,
  onPress,
}: {
  dates: string[];
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Touchable
      aria-label={t('forecast.locked')}
      background="surface"
      border="divider"
      corners="card"
      onPress={onPress}
    >
      <Column gap="icon" padding="l">
        <IconLine icon="lock" weight="semibold">
          {t('forecast.locked')}
        </IconLine>
        {dates.map((date) => (
          <Row key={date} gap="l">
            <Text variant="small" color="textMuted" style={styles.date}>
              {format.day(date)}
            </Text>
            <Column background="surfaceMuted" grow style={styles.blank} />
            <Column background="surfaceMuted" style={[styles.blank, styles.figure]} />
          </Row>
        ))}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  date: { minWidth: 76 },
  blank: { height: 8, borderRadius: radius.bar },
  figure: { width: 36 },
});
