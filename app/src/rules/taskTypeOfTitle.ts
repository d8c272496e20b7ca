import type { Job } from '../types/job';

/** The first match counts, so a "Wartung mit Filtertausch" is a service and not a repair. */
const TASK_WORDS: [Job['taskType'], RegExp][] = [
  ['repair', /st(ö|oe)rung|fehler|ausfall|fault|failure/i],
  ['service', /wartung|(öl|oel)wechsel|service|maintenance|oil change/i],
  ['repair', /repar|instandsetz|defekt|tausch|repair|replace/i],
  ['inspection', /inspe[kc]t|pr(ü|ue)f|kontroll|gutacht|check/i],
];

/** Suggests a job's task type from its title, in German or English. */
export function taskTypeOfTitle(title: string): Job['taskType'] {
  for (const [taskType, words] of TASK_WORDS) {
    if (words.test(title)) return taskType;
  }

  return 'other';
}
