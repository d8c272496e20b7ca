import type { Job } from '../types/job';

/**
 * The first match counts. `repair` stands twice, because a fault outranks a service ("Störung nach
 * Wartung"), but a service outranks a replacement ("Wartung mit Filtertausch").
 */
const TASK_WORDS: [Job['taskType'], RegExp][] = [
  ['repair', /st(ö|oe)rung|fehler|ausfall|fault|failure/i],
  ['service', /wartung|(öl|oel)wechsel|service|maintenance|oil change/i],
  ['repair', /repar|instandsetz|defekt|tausch|repair|replace/i],
  ['inspection', /inspe[kc]t|pr(ü|ue)f|kontroll|gutacht|check/i],
];

/** These words contain a task's word, but mean something else. */
const MISLEADING_WORDS =
  /service[\s-]?(lift|aufzug|kran|crane|hoist)|tauscher|fehlerstrom|zerst(ö|oe)rungsfrei|prepar|default/gi;

/** Suggests a job's task type from its title, in German or English. */
export function taskTypeOfTitle(title: string): Job['taskType'] {
  const task = title.replace(MISLEADING_WORDS, ' ');

  for (const [taskType, words] of TASK_WORDS) {
    if (words.test(task)) return taskType;
  }

  return 'other';
}
