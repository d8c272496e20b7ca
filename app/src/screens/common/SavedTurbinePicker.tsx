import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';

import { Column } from '../../components/Layout';
import { RowList } from '../../components/RowList';
import { TurbineRow } from '../../components/TurbineRow';
import { useDistinctions } from '../../hooks/directory/useDistinctions';
import { useTurbinesInWork } from '../../hooks/directory/useTurbines';
import { DownloadCard } from '../FirstLaunch/DownloadCard';

/** While there is no directory to search, the turbines of jobs and favorites can still be picked. */
export function SavedTurbinePicker({
  onPick,
}: {
  onPick: (turbine: Turbine) => void;
}): ReactElement {
  const { data: turbines = [] } = useTurbinesInWork();
  const distinctionText = useDistinctions(turbines);

  return (
    <RowList
      data={turbines}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <Column padding="l">
          <DownloadCard />
        </Column>
      }
      renderItem={({ item }) => (
        <TurbineRow
          turbine={item}
          distinction={distinctionText(item)}
          onPress={() => onPick(item)}
        />
      )}
    />
  );
}
