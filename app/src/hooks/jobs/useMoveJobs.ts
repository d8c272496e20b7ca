import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { type JobMove, moveJobs, undoMoves } from '../../storage/work/moveJobs';
import { queryKeys } from '../query/queryKeys';
import { type Mutation, useAppMutation } from '../query/useAppMutation';

/** `mutate` takes the new date. A toast then offers Undo. */
export function useMoveJobs(jobIds: string[]): Mutation<string, JobMove[]> {
  const { t, format } = useLocalizer();
  const { workDb, now } = useServices();
  const showToast = useShowToast();

  const undo = useAppMutation({
    mutationKey: ['undoMoveJobs'],
    mutationFn: (moves: JobMove[]) => undoMoves(workDb, moves, now()),
    invalidates: queryKeys.jobs,
  });

  return useAppMutation({
    mutationKey: ['moveJobs'],
    exclusive: true,
    mutationFn: (date: string) => moveJobs(workDb, jobIds, date, now()),
    invalidates: queryKeys.jobs,
    onSuccess(moves, date) {
      if (moves.length === 0) return;

      showToast({
        message: t('move.moved', { count: moves.length, day: format.day(date) }),
        action: { label: t('common.undo'), onPress: () => undo.mutate(moves) },
      });
    },
  });
}
