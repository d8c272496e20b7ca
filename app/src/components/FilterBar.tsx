import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';
import { StatusShape } from './StatusLabel';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radius, space } from '../theme/metrics';
import type { Filters, StatusFilter } from '../types/directory';

const STATUSES: StatusFilter[] = ['both', 'existing', 'planned'];

interface Props {
  filters: Filters;
  onChangeStatus: (status: StatusFilter) => void;
  onPressManufacturers: () => void;
}

export function FilterBar({ filters, onChangeStatus, onPressManufacturers }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Card role="radiogroup" aria-label={t('filters.status')} style={styles.statuses}>
        {STATUSES.map((status) => (
          <StatusChip
            key={status}
            status={status}
            chosen={status === filters.status}
            onPress={() => onChangeStatus(status)}
          />
        ))}
      </Card>
      <ManufacturerChip count={filters.manufacturers.length} onPress={onPressManufacturers} />
    </ScrollView>
  );
}

interface StatusChipProps {
  status: StatusFilter;
  chosen: boolean;
  onPress: () => void;
}

function StatusChip({ status, chosen, onPress }: StatusChipProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      background={chosen ? 'chosen' : 'surface'}
      corners="tile"
      style={styles.status}
      onPress={onPress}
    >
      <Row gap="icon" justify="center" paddingX="icon">
        {status !== 'both' && <StatusShape status={status} on={chosen ? 'panel' : 'surface'} />}
        <Text
          variant="caption"
          weight={chosen ? 'semibold' : 'medium'}
          color={chosen ? 'onPanel' : 'text'}
        >
          {status === 'both' ? t('filters.both') : t(`status.${status}`)}
        </Text>
      </Row>
    </Touchable>
  );
}

function ManufacturerChip({
  count,
  onPress,
}: {
  count: number;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isSet = count > 0;

  return (
    <Touchable
      aria-label={isSet ? t('filters.manufacturersChosen', { count }) : t('filters.manufacturers')}
      background={isSet ? 'chosen' : 'surface'}
      border="divider"
      corners="control"
      onPress={onPress}
    >
      <Row gap="hair" paddingX="s">
        <Text variant="caption" weight="medium" color={isSet ? 'onPanel' : 'text'}>
          {isSet ? `${t('filters.manufacturer')} · ${count}` : t('filters.manufacturer')}
        </Text>
        {!isSet && <Icon name="chevron-down" size="inline" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, gap: space.s, paddingHorizontal: space.l },
  statuses: {
    flexDirection: 'row',
    flexGrow: 1,
    padding: space.hair,
    borderRadius: radius.control,
  },
  status: { flexGrow: 1 },
});
