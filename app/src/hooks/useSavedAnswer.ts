import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { queryKeys } from './queryKeys';
import { useNow } from './useNow';
import { useServices } from '../contexts/ServicesContext';
import { isWithinLast } from '../rules/time';
import { findAnswer, saveAnswer, type SavedAnswer } from '../storage/directory/answers';

interface Source<Answer> {
  /** The name that the answer is saved under. */
  question: string;
  schema: z.ZodType<Answer>;
  ask: () => Promise<Answer>;
  freshMs: number;
  /** While this is false, the answer is neither read nor asked for. */
  enabled?: boolean;
}

export interface AnswerState<Answer> {
  /** The latest that the phone has, however old. */
  saved: SavedAnswer<Answer> | null;
  isLoading: boolean;
  refresh: () => Promise<{ isError: boolean }>;
}

/** What the server last said, at once. While that is not fresh, showing the screen asks again. */
export function useSavedAnswer<Answer>({
  question,
  schema,
  ask,
  freshMs,
  enabled = true,
}: Source<Answer>): AnswerState<Answer> {
  const { directoryDb, now } = useServices();
  const client = useQueryClient();
  const isFocused = useIsFocused();
  const currentTime = useNow();

  const { data: saved = null, isPending } = useQuery({
    queryKey: queryKeys.savedAnswer(question),
    queryFn: () => findAnswer(directoryDb, question, schema),
    enabled,
  });
  const isFresh = saved !== null && isWithinLast(freshMs, saved.fetchedAt, currentTime);

  const download = useQuery({
    queryKey: queryKeys.answerDownload(question),
    queryFn: async () => {
      const fetched = { answer: await ask(), fetchedAt: now().toISOString() };
      // Shown first, so that a full disk does not hide it.
      client.setQueryData(queryKeys.savedAnswer(question), fetched);
      await saveAnswer(directoryDb, question, fetched);

      return null;
    },
    enabled: enabled && isFocused && !isPending && !isFresh,
    staleTime: 0,
  });

  return {
    saved,
    isLoading: (enabled && isPending) || download.isFetching,
    refresh: download.refetch,
  };
}
