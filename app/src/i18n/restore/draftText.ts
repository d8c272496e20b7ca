import { namedCrew } from '../../rules/lmra/crew';
import { QUESTIONS } from '../../rules/lmra/questions';
import type { LmraDraft } from '../../types/lmra';
import type { Localizer } from '../createLocalizer';
import { joinDistinct } from '../joinDistinct';

/** Sums up a draft. Every answer but a plain "Yes" is listed, so a "No" is never dropped unseen. */
export function draftText({ form, touchedAt }: LmraDraft, { t, format }: Localizer): string {
  const { activity, crew, liftLimit, reading, answers, notes } = form;
  const yesCount = Object.values(answers).filter((answer) => answer === 'yes').length;
  const remarks = QUESTIONS.map(({ id }) => {
    const answer = answers[id];
    if ((answer === undefined || answer === 'yes') && !notes[id]) return null;

    return joinDistinct(t(`questions.${id}`), answer && t(`answers.${answer}`), notes[id]);
  });

  return [
    joinDistinct(activity && t(`activities.${activity}`), format.dateAndTime(touchedAt)),
    namedCrew(crew).join(', '),
    liftLimit && t('restore.liftLimit', { limit: liftLimit }),
    joinDistinct(reading.gust && t('restore.measuredGust', { gust: reading.gust }), reading.note),
    `${yesCount} × ${t('answers.yes')}`,
    ...remarks,
  ]
    .filter(Boolean)
    .join('\n');
}
