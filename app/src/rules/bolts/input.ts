import { hasCountProblem, jointResult, parseCounts, type CountField } from './counts';
import { pressureFor } from './tool';
import type { BoltEntry } from '../../types/boltEntry';
import type { Wrench } from '../../types/torque';
import { parseNumber } from '../typedNumber';

/** The input holds a joint's fields as they are typed. */
export interface BoltInput
  extends
    Pick<BoltEntry, 'joint' | 'size' | 'grade' | 'tool' | 'calibratedUntil'>,
    Record<CountField | 'torque', string> {
  /** "Other tool" is not a saved wrench, so it has a typed name and no chart. */
  isOtherTool: boolean;
  /** The setting pairs a pressure with its torque, so that it is never shown for another torque. */
  setting: { torqueNm: number | null; pressure: BoltEntry['pressure'] } | null;
}

export const OTHER_TOOL = { isOtherTool: true, tool: '', calibratedUntil: null, setting: null };

/** A new joint takes the last one's tool. It does not take its torque, which may be wrong here. */
export function jointAfter(last: BoltEntry | undefined, id: string): BoltEntry {
  return {
    id,
    joint: '',
    size: '',
    grade: '',
    boltCount: null,
    checkedCount: null,
    targetTorqueNm: null,
    tool: last?.tool ?? '',
    pressure: null,
    calibratedUntil: last?.calibratedUntil ?? null,
    movedBolts: [],
  };
}

/** Copies the wrench's name, its date and its pressure for the typed torque. */
export function withWrench(input: BoltInput, wrench: Wrench): BoltInput {
  const torqueNm = parseNumber(input.torque).value;

  return {
    ...input,
    isOtherTool: false,
    tool: wrench.name,
    calibratedUntil: wrench.calibratedUntil,
    setting: { torqueNm, pressure: pressureFor(wrench, torqueNm) },
  };
}

export function pressureOf({ torque, setting }: BoltInput): BoltEntry['pressure'] {
  return setting?.torqueNm === parseNumber(torque).value ? setting.pressure : null;
}

/** Tells whether the wrench now gives another pressure or date than the entry's copy has. */
export function hasWrenchChanged(input: BoltInput, wrench: Wrench): boolean {
  const copied = pressureOf(input);
  const current = pressureOf(withWrench(input, wrench));

  return (
    input.calibratedUntil !== wrench.calibratedUntil ||
    copied?.value !== current?.value ||
    copied?.unit !== current?.unit
  );
}

/** A blank input has at most a tool. */
export function isBlank(input: BoltInput): boolean {
  const { joint, size, grade, torque, boltCount, checkedCount, movedBolts } = input;

  return [joint, size, grade, torque, boltCount, checkedCount, movedBolts].join('').trim() === '';
}

/** `opened` is the entry as the form found it. A mistyped number leaves its values in place. */
export function toBoltEntry(input: BoltInput, opened: BoltEntry): BoltEntry {
  return {
    id: opened.id,
    joint: input.joint.trim(),
    size: input.size.trim(),
    grade: input.grade.trim(),
    tool: input.tool.trim(),
    calibratedUntil: input.calibratedUntil,
    ...settingToSave(input, opened),
    ...countsToSave(input, opened),
  };
}

function settingToSave(
  input: BoltInput,
  opened: BoltEntry,
): Pick<BoltEntry, 'targetTorqueNm' | 'pressure'> {
  const { value } = parseNumber(input.torque);
  const isMistyped = value === null && input.torque.trim() !== '';
  if (!isMistyped) return { targetTorqueNm: value, pressure: pressureOf(input) };

  const isSameTool = input.tool.trim() === opened.tool;

  return { targetTorqueNm: opened.targetTorqueNm, pressure: isSameTool ? opened.pressure : null };
}

function countsToSave(input: BoltInput, opened: BoltEntry): Pick<BoltEntry, CountField> {
  const counts = parseCounts(input);

  // The three values of an earlier result stay together, so that they never contradict each other.
  if (hasCountProblem(counts) && jointResult(opened) !== 'unchecked') {
    const { boltCount, checkedCount, movedBolts } = opened;

    return { boltCount, checkedCount, movedBolts };
  }

  return {
    boltCount: counts.boltCount.value,
    // Without its moved bolts, a joint that counts as checked would be reported as tight.
    checkedCount: counts.movedBolts.problem ? null : counts.checkedCount.value,
    movedBolts: counts.movedBolts.value ?? [],
  };
}
