import { useServices } from '../../contexts/ServicesContext';
import { addMark, removeLastMark } from '../../storage/work/marks';
import type { Mark } from '../../types/mark';
import type { Photo } from '../../types/photo';
import { queryKeys } from '../query/queryKeys';
import { useAppMutation } from '../query/useAppMutation';

interface Marking {
  /** The list includes a mark that is being saved, so that it does not blink as the finger lifts. */
  marks: Mark[];
  add: (mark: Mark) => void;
  undo: () => void;
}

export function useMarks({ id, jobId, marks }: Photo): Marking {
  const { workDb } = useServices();
  const add = useAppMutation({
    mutationKey: ['addMark'],
    mutationFn: (mark: Mark) => addMark(workDb, id, mark),
    invalidates: queryKeys.photos(jobId),
  });
  const undo = useAppMutation({
    mutationKey: ['undoMark'],
    mutationFn: () => removeLastMark(workDb, id),
    invalidates: queryKeys.photos(jobId),
  });

  return {
    marks: add.isPending && add.variables ? [...marks, add.variables] : marks,
    add: add.mutate,
    undo: undo.mutate,
  };
}
