import { CREW } from './sampleCrew';
import type { SampleLmra, WeekTools } from './types';
import { withQuestionTexts } from '../../../app/src/i18n/lmra/withQuestionTexts';
import { conclude } from '../../../app/src/rules/lmra/conclude';
import { emptyForm } from '../../../app/src/rules/lmra/draft';
import { QUESTIONS } from '../../../app/src/rules/lmra/questions';
import { readSettings } from '../../../app/src/rules/settings';
import { startLmraDraft } from '../../../app/src/storage/work/lmraDrafts';
import { submitLmra } from '../../../app/src/storage/work/lmras';
import type { Job } from '../../../app/src/types/job';
import type { LmraForm } from '../../../app/src/types/lmra';

/** The app's own rules give the result. They get no forecast, so it is the same in any weather. */
export async function saveSampleLmra(
  { workDb, newId }: WeekTools,
  job: Job,
  sample: SampleLmra,
): Promise<void> {
  const draft = { form: fillForm(job, sample), touchedAt: job.updatedAt };
  await startLmraDraft(workDb, job.id, draft);

  const now = new Date(job.updatedAt);
  const conclusion = conclude(draft, {
    limits: readSettings(),
    weather: null,
    recentLmras: [],
    now,
  });
  if (conclusion === null) return;

  const answers = withQuestionTexts(conclusion.answers);
  await submitLmra(workDb, { ...conclusion, answers, id: newId(), jobId: job.id });
}

function fillForm(job: Job, { gust, no, answeredCount = QUESTIONS.length }: SampleLmra): LmraForm {
  const answered = QUESTIONS.slice(0, answeredCount);

  return {
    ...emptyForm(CREW),
    activity: job.activity,
    reading: {
      gust,
      typedAt: job.updatedAt,
      source: 'turbine',
      note: 'Am Display im Turmfuß abgelesen.',
      earlierNote: '',
    },
    answers: Object.fromEntries(
      answered.map(({ id }) => [id, id === no?.questionId ? 'no' : 'yes']),
    ),
    notes: no ? { [no.questionId]: no.note } : {},
    confirmed: answeredCount === QUESTIONS.length,
  };
}
