import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import libraries from '../../../licences/collected.json';
import { ActionRow } from '../../components/ActionRow';
import { BackHeader } from '../../components/BackHeader';
import { Divider } from '../../components/Layout';
import { RowList } from '../../components/RowList';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../types/navigation';

export function LibrariesScreen({ navigation }: ScreenProps<'Libraries'>): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <BackHeader title={t('libraries.title')} onBack={() => navigation.goBack()} />
      <Divider />
      <RowList
        data={libraries}
        keyExtractor={({ name }) => name}
        renderItem={({ item: library }) => (
          <ActionRow
            title={library.name}
            detail={library.licence}
            onPress={() => navigation.navigate('Licence', { library })}
          />
        )}
      />
    </Screen>
  );
}
