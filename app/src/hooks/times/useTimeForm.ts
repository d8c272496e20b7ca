import { useState } from 'react';

import type { Localizer } from '../../i18n/createLocalizer';
import { useLocalizer } from '../../i18n/LocaleProvider';
import {
  isBlank,
  parseTimeInput,
  type ParsedTimeInput,
  type TimeInput,
} from '../../rules/times/input';
import { useEntryForm, type EntryForm, type EntrySlot } from '../sheet/useEntryForm';

export interface TimeForm extends EntryForm<TimeInput> {
  parsed: ParsedTimeInput;
}

export function useTimeForm(slot: EntrySlot<'times'>, start: TimeInput): TimeForm {
  const localizer = useLocalizer();
  const [original] = useState(slot.saved);

  const form = useEntryForm(slot, start, (input) => {
    if (original === undefined && isBlank(input)) return { entry: null, problem: null };

    const parsed = parseTimeInput(slot.id, input);
    const problem = firstProblem(parsed, localizer);

    // The mistyped "1575" was the valid "157" a moment ago, which must not replace the original time.
    if (problem !== null && original) return { entry: original, problem };
    // A new entry has no original, so it loses its end until its start is right, and counts in no sum.
    if (parsed.from.problem !== null && slot.saved) {
      return { entry: { ...slot.saved, to: null }, problem };
    }

    return { entry: parsed.entry, problem };
  });

  return { ...form, parsed: parseTimeInput(slot.id, form.input) };
}

function firstProblem(parsed: ParsedTimeInput, { t, format }: Localizer): string | null {
  const { from, to, breakProblem, peopleProblem, distanceProblem } = parsed;
  const problem = from.problem ?? to.problem ?? breakProblem ?? peopleProblem;
  if (problem !== null) return t(`timeForm.problems.${problem}`);

  return distanceProblem && format.numberProblem(distanceProblem);
}
