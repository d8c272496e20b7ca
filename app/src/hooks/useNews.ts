import { useMutation } from '@tanstack/react-query';
import { newsSchema, type NewsItem } from '@turmlog/contract';
import { useTranslation } from 'react-i18next';

import { useSavedAnswer, type AnswerState } from './useSavedAnswer';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { HOUR_MS } from '../rules/time';

const NEWS_FRESH_MS = 6 * HOUR_MS;

interface News extends Omit<AnswerState<NewsItem[]>, 'refresh'> {
  /** True during a refresh that the user asked for. */
  isRefreshing: boolean;
  refresh: () => void;
}

export function useNews(): News {
  const { t } = useTranslation();
  const { api } = useServices();
  const showToast = useShowToast();

  const news = useSavedAnswer({
    question: 'news',
    schema: newsSchema,
    async ask() {
      const items = await api.getNews();
      // An empty answer counts as a failure, so that it does not replace the saved news.
      if (items.length === 0) throw new Error('The server has no news.');

      return items;
    },
    freshMs: NEWS_FRESH_MS,
  });
  const refresh = useMutation({
    mutationFn: () => news.refresh(),
    onSuccess: ({ isError }) => {
      if (isError) showToast({ message: t('news.refreshFailed') });
    },
  });

  return { ...news, isRefreshing: refresh.isPending, refresh: () => refresh.mutate() };
}
