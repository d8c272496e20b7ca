import { mergeRecord } from './mergeRecord';
import type { Choices, Difference, KindRules } from '../../types/restore';
import type { ComparedFields, Kind, Records } from '../../types/work';

interface KindPlan<K extends Kind> {
  added: Records[K][];
  updated: Records[K][];
  filledCount: number;
  differences: Difference<K>[];
}

/** Compares the records of one kind. A difference without a choice keeps the phone's value. */
export function planKind<K extends Kind>(
  kind: K,
  { keyOf, fields }: KindRules<K>,
  own: Records[K][],
  incoming: Records[K][],
  choices: Choices,
): KindPlan<K> {
  const plan: KindPlan<K> = { added: [], updated: [], filledCount: 0, differences: [] };
  const ownByKey = new Map(own.map((record) => [keyOf(record), record]));

  for (const inFile of incoming) {
    const onPhone = ownByKey.get(keyOf(inFile));
    if (!onPhone) {
      plan.added.push(inFile);
      continue;
    }

    const idOf = (field: ComparedFields[K]) => [kind, keyOf(onPhone), field].join('/');
    const merged = mergeRecord<Records[K], ComparedFields[K]>(
      onPhone,
      inFile,
      fields,
      (field) => choices[idOf(field)],
    );

    if (merged.record !== onPhone) plan.updated.push(merged.record);
    plan.filledCount += merged.filledCount;
    for (const { field, canKeepBoth } of merged.differing)
      plan.differences.push({ id: idOf(field), kind, field, onPhone, inFile, canKeepBoth });
  }

  return plan;
}
