import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { History } from './History';
import { Results } from './Results';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useRecordVisit } from '../../hooks/useHistory';
import { useTurbineSearch } from '../../hooks/useTurbineSearch';
import type { TabScreenProps } from '../../types/navigation';
import { TabHeader } from '../Frame/TabHeader';
import { SharedFilterBar } from '../Manufacturers/SharedFilterBar';

export function SearchScreen({ navigation }: TabScreenProps<'Search'>): ReactElement {
  const [text, setText] = useState('');
  const search = useTurbineSearch(text);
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
      <SearchField value={text} onChange={setText} />
      <SharedFilterBar />
      {showsHistory ? (
        <History onOpen={open} />
      ) : (
        <Results search={search} onOpen={({ id }, query) => open(id, query)} />
      )}
    </Screen>
  );
}
