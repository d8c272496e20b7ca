import { mergeRecord } from './mergeRecord';
import type { Choices, Difference, KindRules, RestorePlan, RulesByKind } from '../../types/restore';
import { KINDS, type ComparedFields, type Kind, type Records, type Work } from '../../types/work';
import { buildWork, emptyWork } from '../work';

/** No clock has a say in the plan. A difference without a choice keeps the phone's value. */
export function planRestore(
  rulesByKind: RulesByKind,
  phone: Work,
  file: Work,
  choices: Choices,
): RestorePlan {
  const plan: RestorePlan = {
    added: emptyWork(),
    updated: emptyWork(),
    filledCount: 0,
    differences: [],
    skipped: [],
  };
  const onlyOnPhone = buildWork((kind) =>
    without(phone[kind], file[kind], rulesByKind[kind].keyOf),
  );

  function planKind<K extends Kind>(kind: K, ownRecords: Work[K]): void {
    const { keyOf, adapt, skipReason }: KindRules<K> = rulesByKind[kind];
    const phoneByKey = new Map(ownRecords.map((record) => [keyOf(record), record]));

    for (const inFile of adapt?.(phone, file) ?? file[kind]) {
      const onPhone = phoneByKey.get(keyOf(inFile));
      if (onPhone) {
        planMerge(kind, onPhone, inFile);
        continue;
      }

      const reason = skipReason?.(inFile, onlyOnPhone);
      if (reason) plan.skipped.push(reason);
      else plan.added[kind].push(inFile);
    }
  }

  function planMerge<K extends Kind>(kind: K, onPhone: Records[K], inFile: Records[K]): void {
    const { keyOf, fields }: KindRules<K> = rulesByKind[kind];
    const idOf = (field: ComparedFields[K]) => [kind, keyOf(onPhone), field].join('/');
    const merged = mergeRecord(onPhone, inFile, fields, (field) => choices[idOf(field)]);

    if (merged.record !== onPhone) plan.updated[kind].push(merged.record);
    plan.filledCount += merged.filledCount;
    for (const { field, canKeepBoth } of merged.differing) {
      const id = idOf(field);
      const difference: Difference<K> = { id, kind, field, onPhone, inFile, canKeepBoth };
      plan.differences.push(difference);
    }
  }

  for (const kind of KINDS) planKind(kind, phone[kind]);
  return plan;
}

function without<Item>(items: Item[], others: Item[], keyOf: (item: Item) => string): Item[] {
  const otherKeys = new Set(others.map(keyOf));

  return items.filter((item) => !otherKeys.has(keyOf(item)));
}
