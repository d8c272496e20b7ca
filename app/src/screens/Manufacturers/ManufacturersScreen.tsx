import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { CheckRow } from '../../components/CheckRow';
import { Dock } from '../../components/Dock';
import { Column, Divider } from '../../components/Layout';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RowList } from '../../components/RowList';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useChangeFilters, useFilters } from '../../contexts/FiltersContext';
import { useManufacturers } from '../../hooks/directory/useTurbines';
import { useFormat } from '../../i18n/LocaleProvider';
import { countChosen } from '../../rules/filters';
import type { ScreenProps } from '../../types/navigation';

export function ManufacturersScreen({ navigation }: ScreenProps<'Manufacturers'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const manufacturers = useManufacturers();
  const { manufacturers: chosen } = useFilters();
  const changeFilters = useChangeFilters();

  function setChosen(name: string, isChosen: boolean): void {
    const others = chosen.filter((other) => other !== name);
    changeFilters({ manufacturers: isChosen ? [...others, name] : others });
  }

  return (
    <Screen>
      <BackHeader isSheet title={t('filters.manufacturers')} onBack={() => navigation.goBack()}>
        {chosen.length > 0 && (
          <Column paddingX="m">
            <TextButton
              label={t('filters.reset')}
              onPress={() => changeFilters({ manufacturers: [] })}
            />
          </Column>
        )}
      </BackHeader>
      <Divider />
      <QueryBoundary query={manufacturers}>
        {(counts) => (
          <>
            <RowList
              data={counts.flatMap(({ name, count }) => (name === null ? [] : { name, count }))}
              keyExtractor={({ name }) => name}
              renderItem={({ item: { name, count } }) => (
                <CheckRow
                  label={name}
                  detail={format.number(count)}
                  checked={chosen.includes(name)}
                  onChange={(isChosen) => setChosen(name, isChosen)}
                />
              )}
            />
            <Dock>
              <Button
                label={t('filters.show', { count: countChosen(counts, chosen) })}
                onPress={() => navigation.goBack()}
              />
            </Dock>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
