import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BackHeader } from '../../components/BackHeader';
import { Column, Divider } from '../../components/Layout';
import { RowList } from '../../components/RowList';
import { TurbineRow } from '../../components/TurbineRow';
import { useDistinctions } from '../../hooks/directory/useDistinctions';

const byName = new Intl.Collator('de', { numeric: true });

interface Props {
  turbines: Turbine[];
  onPick: (turbine: Turbine) => void;
  onClose: () => void;
}

/** Lists the turbines that share one marker. The list covers the plan until the user picks one. */
export function GroupList({ turbines, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const distinctionText = useDistinctions(turbines);

  return (
    <Column background="surface" style={StyleSheet.absoluteFill}>
      <BackHeader isSheet title={t('plan.group', { count: turbines.length })} onBack={onClose} />
      <Divider />
      <RowList
        data={[...turbines].sort((a, b) => byName.compare(a.name, b.name))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <TurbineRow
            turbine={item}
            distinction={distinctionText(item)}
            onPress={() => onPick(item)}
          />
        )}
      />
    </Column>
  );
}
