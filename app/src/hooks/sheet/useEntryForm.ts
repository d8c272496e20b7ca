import { useEffect, useState } from 'react';

import { useDeleteSheetEntry, useSaveSheetEntry } from './useServiceSheet';
import type { SheetEntries, SheetList } from '../../types/serviceSheet';
import { useConfirmLeave } from '../common/useConfirmLeave';

/** A slot says which entry a form edits. `saved` is undefined until a new entry has been written. */
export interface EntrySlot<L extends SheetList> {
  jobId: string;
  list: L;
  id: string;
  saved: SheetEntries[L] | undefined;
}

/** A form with neither an entry nor a problem is blank, and leaves no entry behind. */
interface ParsedInput<Entry> {
  /** The entry is saved even if there is a problem. With null, the saved entry stays as it is. */
  entry: Entry | null;
  /** This sentence says what to correct. It stops Next and Done, and leaving asks first. */
  problem: string | null;
}

export interface EntryForm<Input> {
  input: Input;
  change: (changes: Partial<Input>) => void;
  isSaved: boolean;
  /** A field that is still missing should be pointed out only once this is true. */
  hasTriedToFinish: boolean;
  problem: string | null;
  /** `saveError` is null unless the last write failed. */
  saveError: Error | null;
  retry: () => void;
  finish: (onFinished: () => void) => void;
  remove: (onRemoved: () => void) => void;
}

/**
 * Saves a time, part or bolt entry on every change, so that nothing is lost when the app is killed.
 * The input holds the fields as they are typed, and `parse` turns it into an entry.
 */
export function useEntryForm<L extends SheetList, Input extends object>(
  { jobId, list, id, saved }: EntrySlot<L>,
  start: Input,
  parse: (input: Input) => ParsedInput<SheetEntries[L]>,
): EntryForm<Input> {
  const saveEntry = useSaveSheetEntry(jobId, list);
  const deleteEntry = useDeleteSheetEntry(jobId, list);
  const [edited, setEdited] = useState<Input | null>(null);
  const [saveError, setSaveError] = useState<Error | null>(null);
  const [hasTriedToFinish, setHasTriedToFinish] = useState(false);

  const input = edited ?? start;
  const { problem } = parse(input);
  const isTouched = edited !== null;
  const leave = useLeave(saveError !== null || (isTouched && problem !== null));

  function write(next: Input, onSuccess?: () => void): void {
    const parsed = parse(next);
    const onSettled = (_result: unknown, error: Error | null) => setSaveError(error);

    setEdited(next);
    if (parsed.entry !== null) saveEntry.mutate(parsed.entry, { onSuccess, onSettled });
    else if (parsed.problem === null) deleteEntry.mutate(id, { onSuccess, onSettled });
    else setSaveError(null);
  }

  function finish(onFinished: () => void): void {
    // The write also saves a prefilled entry that needed no change.
    if (problem === null) write(input, () => leave(onFinished));
    else if (isTouched) setHasTriedToFinish(true);
    else onFinished();
  }

  return {
    input,
    change: (changes) => write({ ...input, ...changes }),
    isSaved: saved !== undefined,
    hasTriedToFinish,
    problem,
    saveError,
    retry: () => write(input),
    finish,
    remove: (onRemoved) => deleteEntry.mutate(id, { onSuccess: () => leave(onRemoved) }),
  };
}

/**
 * Asks before unsaved input is left, and returns a function that leaves without asking. That function
 * navigates in an effect, because the question is only switched off by the next render.
 */
function useLeave(hasUnsavedInput: boolean): (navigate: () => void) => void {
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  useConfirmLeave(hasUnsavedInput && exit === null);
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  return (navigate) => setExit({ navigate });
}
