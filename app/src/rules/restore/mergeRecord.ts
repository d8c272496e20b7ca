import type { Choice, FieldRule } from '../../types/restore';

interface Merged<Item, Field> {
  /** `record` is the phone's own object if nothing changes. */
  record: Item;
  filledCount: number;
  differing: { field: Field; canKeepBoth: boolean }[];
}

/** Fills the phone's empty fields from the file. A filled field changes only by the user's choice. */
export function mergeRecord<Item, Field extends keyof Item>(
  onPhone: Item,
  inFile: Item,
  rules: Record<Field, FieldRule<Item>>,
  choiceFor: (field: Field) => Choice | undefined,
): Merged<Item, Field> {
  const merged: Merged<Item, Field> = { record: onPhone, filledCount: 0, differing: [] };
  const takeFromFile = (names: (keyof Item)[]) => {
    for (const name of names) merged.record = { ...merged.record, [name]: inFile[name] };
  };

  for (const field in rules) {
    const { togetherWith = [], keepBoth, isUnset = isEmpty } = rules[field];
    const names = [field, ...togetherWith];
    if (isUnset(inFile[field])) continue;
    if (names.every((name) => isSameValue(onPhone[name], inFile[name]))) continue;

    if (isUnset(onPhone[field])) {
      takeFromFile(names);
      merged.filledCount++;
      continue;
    }

    const both = keepBoth?.(onPhone, inFile) ?? null;
    merged.differing.push({ field, canKeepBoth: both !== null });

    const choice = choiceFor(field);
    if (choice === 'file') takeFromFile(names);
    if (choice === 'both' && both !== null) merged.record = { ...merged.record, [field]: both };
  }

  return merged;
}

export function isEmpty(value: unknown): boolean {
  if (typeof value === 'string') return value.trim() === '';

  return value === null || (Array.isArray(value) && value.length === 0);
}

/** Compares texts after trimming and Unicode normalisation, and other values by their JSON. */
function isSameValue(a: unknown, b: unknown): boolean {
  const comparable = (value: unknown) =>
    typeof value === 'string' ? value.normalize().trim() : JSON.stringify(value);

  return a === b || comparable(a) === comparable(b);
}
