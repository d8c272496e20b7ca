import {
  ACTIVITIES,
  type Activity,
  type Answer,
  type Assessment,
  type LmraForm,
} from '../../types/lmra';

/** The questions are in the order of the form. "Yes" is always the safe answer. */
export const QUESTIONS = [
  { id: 'rightTurbine', group: 'team', naFor: [] },
  { id: 'qualified', group: 'team', naFor: [] },
  { id: 'twoOfUs', group: 'team', naFor: ['ground'] },
  { id: 'signedIn', group: 'team', naFor: [] },
  { id: 'wind', group: 'weather', naFor: [] },
  { id: 'thunder', group: 'weather', naFor: [] },
  { id: 'ice', group: 'weather', naFor: [] },
  { id: 'access', group: 'weather', naFor: [] },
  { id: 'stopped', group: 'securing', naFor: ['ground'] },
  { id: 'locked', group: 'securing', naFor: ['ground', 'tower'] },
  { id: 'electrician', group: 'securing', naFor: ACTIVITIES },
  { id: 'protection', group: 'equipment', naFor: [] },
  { id: 'ladder', group: 'equipment', naFor: ['ground'] },
  { id: 'tools', group: 'equipment', naFor: ['ground'] },
  { id: 'rescuePlan', group: 'emergency', naFor: [] },
  { id: 'emergencyCall', group: 'emergency', naFor: [] },
] as const;

export type Question = (typeof QUESTIONS)[number];

export const QUESTION_GROUPS = [...new Set(QUESTIONS.map(({ group }) => group))];

export function offeredAnswers(question: Question, activity: Activity | null): Answer[] {
  const naFor: readonly (Activity | null)[] = question.naFor;

  return naFor.includes(activity) ? ['yes', 'no', 'na'] : ['yes', 'no'];
}

/** Returns one reply for each question, in order. An N/A that was not offered counts as unanswered. */
export function repliesOf({ answers, notes, activity }: LmraForm): Assessment['answers'] {
  return QUESTIONS.map((question) => {
    const { id } = question;
    const answer = offeredAnswers(question, activity).find((offered) => offered === answers[id]);

    return { questionId: id, answer: answer ?? null, note: notes[id]?.trim() ?? '' };
  });
}
