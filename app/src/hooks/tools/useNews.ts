import { useMutation } from '@tanstack/react-query';
import { newsSchema, type NewsItem } from '@turmlog/contract';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { HOUR_MILLIS } from '../../rules/time';
import type { CachedResponse } from '../../storage/directory/responseCache';
import { useCachedResponse } from '../query/useCachedResponse';

const MAX_NEWS_AGE_MILLIS = 6 * HOUR_MILLIS;

interface News {
  /** `cached` is the latest news that the phone has, however old it is. */
  cached: CachedResponse<NewsItem[]> | null;
  isLoading: boolean;
  /** `isRefreshing` is true only during a refresh that the user started. */
  isRefreshing: boolean;
  refresh: () => void;
}

export function useNews(): News {
  const { t } = useTranslation();
  const { api } = useServices();
  const showToast = useShowToast();

  const news = useCachedResponse({
    key: 'news',
    schema: newsSchema,
    async fetch() {
      const items = await api.getNews();
      // An empty response counts as a failure, so that it does not replace the cached news.
      if (items.length === 0) throw new Error('The server has no news.');

      return items;
    },
    maxAgeMillis: MAX_NEWS_AGE_MILLIS,
  });
  const refresh = useMutation({
    mutationKey: ['refreshNews'],
    mutationFn: () => news.refetch(),
    onSuccess: ({ isError }) => {
      if (isError) showToast({ message: t('news.refreshFailed') });
    },
  });

  return {
    cached: news.data,
    isLoading: news.isLoading,
    isRefreshing: refresh.isPending,
    refresh: () => refresh.mutate(),
  };
}
