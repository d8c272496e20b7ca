import { dotted } from '../../rules/dotted';
import { namedCrew } from '../../rules/lmra/crew';
import { QUESTIONS } from '../../rules/lmra/questions';
import type { LmraDraft } from '../../types/lmra';
import type { Wording } from '../createLocale';

/** Sums up a draft. Every answer but a plain "Yes" is listed, so a "No" is never dropped unseen. */
export function draftText({ form, touchedAt }: LmraDraft, { t, format }: Wording): string {
  const { activity, crew, liftLimit, reading, answers, notes } = form;
  const yesCount = Object.values(answers).filter((answer) => answer === 'yes').length;
  const remarks = QUESTIONS.map(({ id }) => {
    const answer = answers[id];
    if ((answer === undefined || answer === 'yes') && !notes[id]) return null;

    return dotted(t(`questions.${id}`), answer && t(`answers.${answer}`), notes[id]);
  });

  return [
    dotted(activity && t(`activities.${activity}`), format.dateAndTime(touchedAt)),
    namedCrew(crew).join(', '),
    liftLimit && t('restore.liftLimit', { limit: liftLimit }),
    dotted(reading.gust && t('restore.measuredGust', { gust: reading.gust }), reading.note),
    `${yesCount} × ${t('answers.yes')}`,
    ...remarks,
  ]
    .filter(Boolean)
    .join('\n');
}
