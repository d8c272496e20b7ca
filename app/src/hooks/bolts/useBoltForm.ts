import { useState } from 'react';

import type { Format } from '../../i18n/createLocalizer';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { formatBoltNumbers } from '../../rules/bolts/boltNumbers';
import { hasCountProblem, parseCounts } from '../../rules/bolts/counts';
import {
  isBlank,
  jointAfter,
  toBoltEntry,
  withWrench,
  type BoltInput,
} from '../../rules/bolts/input';
import { findWrench } from '../../rules/bolts/tool';
import { parseNumber } from '../../rules/typedNumber';
import type { BoltEntry } from '../../types/boltEntry';
import type { Wrench } from '../../types/torque';
import { useEntryForm, type EntryForm, type EntrySlot } from '../sheet/useEntryForm';

export interface BoltForm extends EntryForm<BoltInput> {
  /** The wrench is undefined unless the entry's tool is saved on this phone. */
  wrench: Wrench | undefined;
  changeTorque: (text: string) => void;
  chooseWrench: (wrench: Wrench) => void;
}

/** `last` is the job's last joint, whose tool a new one starts with. */
export function useBoltForm(
  slot: EntrySlot<'bolts'>,
  last: BoltEntry | undefined,
  wrenches: Wrench[],
): BoltForm {
  const { t, format } = useLocalizer();
  const [opened] = useState(slot.saved ?? jointAfter(last, slot.id));

  function findProblem(input: BoltInput): string | null {
    const hasBadTorque = input.torque.trim() !== '' && parseNumber(input.torque).problem !== null;
    if (hasBadTorque || hasCountProblem(parseCounts(input))) {
      return t('bolts.problems.numbers');
    }

    return input.joint.trim() === '' ? t('bolts.problems.joint') : null;
  }

  const form = useEntryForm(slot, toInput(opened, wrenches, format), (input) =>
    isBlank(input)
      ? { entry: null, problem: null }
      : { entry: toBoltEntry(input, opened), problem: findProblem(input) },
  );
  const { input, change } = form;
  const wrench = input.isOtherTool ? undefined : findWrench(wrenches, input.tool);

  return {
    ...form,
    wrench,
    changeTorque: (torque) =>
      change(wrench ? withWrench({ ...input, torque }, wrench) : { torque }),
    chooseWrench: (chosen) => change(withWrench(input, chosen)),
  };
}

function toInput(entry: BoltEntry, wrenches: Wrench[], format: Format): BoltInput {
  const { joint, size, grade, tool, calibratedUntil, targetTorqueNm, pressure } = entry;
  const toText = (value: number | null) => (value === null ? '' : format.fieldNumber(value));

  return {
    joint,
    size,
    grade,
    torque: toText(targetTorqueNm),
    tool,
    isOtherTool: tool !== '' && pressure === null && !findWrench(wrenches, tool),
    calibratedUntil,
    setting: { torqueNm: targetTorqueNm, pressure },
    boltCount: toText(entry.boltCount),
    checkedCount: toText(entry.checkedCount),
    movedBolts: formatBoltNumbers(entry.movedBolts),
  };
}
