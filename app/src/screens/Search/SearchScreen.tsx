import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { History } from './History';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useFilters } from '../../contexts/FiltersContext';
import { useRecordVisit } from '../../hooks/directory/useHistory';
import { useTurbineSearch } from '../../hooks/directory/useTurbineSearch';
import type { TabScreenProps } from '../../types/navigation';
import { SearchResults } from '../common/SearchResults';
import { SharedFilterBar } from '../common/SharedFilterBar';
import { TabHeader } from '../Frame/TabHeader';

export function SearchScreen({ navigation }: TabScreenProps<'Search'>): ReactElement {
  const [text, setText] = useState('');
  const { search, isBusy } = useTurbineSearch(text, useFilters());
  const recordVisit = useRecordVisit();

  function open(turbineId: string, query: string): void {
    Keyboard.dismiss();
    recordVisit.mutate({ turbineId, query });
    navigation.navigate('Turbine', { turbineId });
  }

  const showsHistory = text.trim() === '' || search.data?.term === '';
  return (
    <Screen>
      <TabHeader tab="Search" />
      <SearchField value={text} isBusy={isBusy} onChange={setText} />
      <SharedFilterBar />
      {showsHistory ? (
        <History onOpen={open} />
      ) : (
        <SearchResults search={search} onOpen={({ id }, query) => open(id, query)} />
      )}
    </Screen>
  );
}
