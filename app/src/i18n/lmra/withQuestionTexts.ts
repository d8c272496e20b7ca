import { QUESTIONS } from '../../rules/lmra/questions';
import type { Assessment, Lmra } from '../../types/lmra';
import { texts } from '../texts';

/** Adds each question's text in both languages, because the report may be printed in either. */
export function withQuestionTexts(answers: Assessment['answers']): Lmra['answers'] {
  return QUESTIONS.flatMap(({ id }) => {
    const reply = answers.find(({ questionId }) => questionId === id);
    const wording = { en: texts.en.questions[id], de: texts.de.questions[id] };

    return reply ? { ...reply, wording } : [];
  });
}
