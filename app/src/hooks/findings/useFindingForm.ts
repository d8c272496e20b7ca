import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useDeleteFinding, useSaveFinding } from './useFindings';
import { useFormat } from '../../i18n/LocaleProvider';
import { isBlank, isDescribed } from '../../rules/findings/input';
import { type NumberProblem, parseNumber } from '../../rules/typedNumber';
import type { FindingDetails, FindingInput } from '../../types/finding';
import { useConfirmLeave } from '../common/useConfirmLeave';

const RADIUS_RANGE_M = { min: 0, max: 999 };

interface Options {
  jobId: string;
  start: FindingInput;
  saved: FindingInput | undefined;
}

export interface FindingForm extends FindingInput {
  radiusText: string;
  radiusProblem: NumberProblem | null;
  /** The obstacle is named only after the user has tried to finish. */
  obstacle: 'description' | 'damage' | 'radius' | null;
  /** `saveError` is null unless the last write failed. */
  saveError: Error | null;
  change: (details: Partial<FindingDetails>) => void;
  changeRadius: (text: string) => void;
  changePhotos: (photoIds: string[]) => void;
  retry: () => void;
  finish: (onFinished: () => void) => void;
}

/** Saves a finding on every change, so that nothing is lost when the app is killed. */
export function useFindingForm({ jobId, start, saved }: Options): FindingForm {
  const navigation = useNavigation();
  const format = useFormat();
  const save = useSaveFinding(jobId);
  const remove = useDeleteFinding(jobId);
  const isSaved = saved !== undefined;
  const [startedUnsaved] = useState(!isSaved);
  const [openedRadiusM] = useState(saved?.details.radiusM ?? null);
  const [edited, setEdited] = useState<FindingInput | null>(null);
  const [typedRadius, setTypedRadius] = useState<string | null>(null);
  const [saveError, setSaveError] = useState<Error | null>(null);
  const [hasTriedToFinish, setHasTriedToFinish] = useState(false);

  const { id, details, photoIds } = edited ?? saved ?? start;
  const draft = { id, details, photoIds };
  const radiusText =
    typedRadius ?? (details.radiusM === null ? '' : format.fieldNumber(details.radiusM));
  const hasRadius = details.component === 'blade' && radiusText.trim() !== '';
  const radiusProblem = hasRadius ? parseNumber(radiusText, RADIUS_RANGE_M).problem : null;
  const obstacle = radiusProblem ? 'radius' : missingField(details);
  const hasUnsavedInput = saveError !== null || radiusProblem !== null;
  useConfirmLeave(hasUnsavedInput);

  // The finding or its photos may have been changed on another screen in the meantime.
  useEffect(() => {
    if (!isSaved || hasUnsavedInput) return undefined;

    return navigation.addListener('focus', () => {
      setEdited(null);
      setTypedRadius(null);
    });
  }, [navigation, isSaved, hasUnsavedInput]);

  function write(next: FindingInput, onSuccess?: () => void): void {
    const onSettled = (_result: unknown, error: Error | null) => setSaveError(error);

    setEdited(next);
    if (startedUnsaved && isBlank(next)) remove.mutate(id, { onSettled });
    else save.mutate(next, { onSuccess, onSettled });
  }

  function change(changes: Partial<FindingDetails>): void {
    write({ ...draft, details: { ...details, ...changes } });
  }

  function changeRadius(text: string): void {
    const { value } = parseNumber(text, RADIUS_RANGE_M);

    setTypedRadius(text);
    // A mistyped radius leaves the one that the form opened with.
    change({ radiusM: text.trim() === '' ? null : (value ?? openedRadiusM) });
  }

  function finish(onFinished: () => void): void {
    const isUntouched = !isSaved && edited === null;

    // The write also saves a prefilled finding that needed no change.
    if (obstacle === null) write(draft, onFinished);
    else if (isUntouched) onFinished();
    else setHasTriedToFinish(true);
  }

  return {
    ...draft,
    radiusText,
    radiusProblem,
    obstacle: hasTriedToFinish ? obstacle : null,
    saveError,
    change,
    changeRadius,
    changePhotos: (ids) => write({ ...draft, photoIds: ids }),
    retry: () => write(draft),
    finish,
  };
}

function missingField(details: FindingDetails): FindingForm['obstacle'] {
  if (isDescribed(details)) return null;

  return details.component === 'blade' ? 'damage' : 'description';
}
