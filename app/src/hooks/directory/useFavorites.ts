import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { findListedTurbines } from '../../storage/knownTurbines';
import { addFavorite, listFavorites, removeFavorite } from '../../storage/work/favorites';
import type { Favorite } from '../../types/favorite';
import { queryKeys } from '../query/queryKeys';
import { type Mutation, useAppMutation } from '../query/useAppMutation';

export interface ListedFavorite extends Favorite {
  isInDirectory: boolean;
}

/** Returns the favorites, each with the directory's current facts if its turbine is still listed there. */
export function useFavorites(): UseQueryResult<ListedFavorite[]> {
  const { directoryDb, workDb } = useServices();

  return useQuery({
    queryKey: queryKeys.favorites,
    queryFn: async () => {
      const favorites = await listFavorites(workDb);
      const inDirectory = await findListedTurbines(
        { directoryDb, workDb },
        favorites.map(({ turbine }) => turbine.id),
      );

      return favorites.map(({ turbine, addedAt }) => ({
        turbine: inDirectory.get(turbine.id) ?? turbine,
        addedAt,
        isInDirectory: inDirectory.has(turbine.id),
      }));
    },
  });
}

export function useAddFavorite(): Mutation<Favorite> {
  const { workDb } = useServices();

  return useAppMutation({
    mutationKey: ['addFavorite'],
    mutationFn: (favorite) => addFavorite(workDb, favorite),
    invalidates: queryKeys.favorites,
  });
}

export function useRemoveFavorite(): Mutation<Favorite> {
  const { t } = useTranslation();
  const { workDb } = useServices();
  const showToast = useShowToast();
  const add = useAddFavorite();

  return useAppMutation({
    mutationKey: ['removeFavorite'],
    mutationFn: ({ turbine }) => removeFavorite(workDb, turbine.id),
    invalidates: queryKeys.favorites,
    onSuccess: (_result, favorite) =>
      showToast({
        message: t('favorites.removed', { name: favorite.turbine.name }),
        action: { label: t('common.undo'), onPress: () => add.mutate(favorite) },
      }),
  });
}
