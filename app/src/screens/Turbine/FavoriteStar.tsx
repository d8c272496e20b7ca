import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useNow } from '../../hooks/common/useNow';
import {
  useAddFavorite,
  useFavorites,
  useRemoveFavorite,
} from '../../hooks/directory/useFavorites';
import { useTurbine } from '../../hooks/directory/useTurbines';

export function FavoriteStar({ turbineId }: { turbineId: string }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const { data: turbine } = useTurbine(turbineId);
  const favorite = useFavorites().data?.find((listed) => listed.turbine.id === turbineId);
  const add = useAddFavorite();
  const remove = useRemoveFavorite();

  if (favorite) {
    return (
      <IconButton
        icon="star"
        color="primary"
        label={t('favorites.remove')}
        onPress={() => remove.mutate(favorite)}
      />
    );
  }
  if (!turbine) return null;

  return (
    <IconButton
      icon="star-outline"
      color="primary"
      label={t('favorites.add')}
      onPress={() => add.mutate({ turbine, addedAt: now.toISOString() })}
    />
  );
}
