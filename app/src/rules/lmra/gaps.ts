import { namedCrew } from './crew';
import { repliesOf } from './questions';
import { parseReading } from './wind';
import type { Assessment, LmraForm, StopReason } from '../../types/lmra';
import { parseLimit } from '../weather/limit';

export type Gap =
  'activity' | 'name' | 'liftLimit' | 'reading' | 'readingSource' | 'answers' | 'confirmation';

/** Each of these reasons makes the result a stop, which may be submitted with an incomplete form. */
const DECISIVE_REASONS: StopReason[] = ['answeredNo', 'readingAboveLimit'];

/** Lists the missing or invalid fields that prevent submitting, in the order of the form. */
export function gapsOf(form: LmraForm, assessment: Assessment | null): Gap[] {
  const answers = repliesOf(form).map(({ answer }) => answer);
  const mustBeComplete = !assessment?.reasons.some((reason) => DECISIVE_REASONS.includes(reason));
  const isLift = form.activity === 'crane';
  const hasLiftLimit = form.liftLimit.trim() !== '';
  const hasReading = form.reading.gust.trim() !== '';
  const needsLiftLimit = isLift && (mustBeComplete || hasLiftLimit);
  const needsReading = hasReading || (isLift && mustBeComplete);

  const gaps: Gap[] = [];
  if (form.activity === null) gaps.push('activity');
  if (namedCrew(form.crew).length === 0) gaps.push('name');
  if (needsLiftLimit && parseLimit(form.liftLimit).problem) gaps.push('liftLimit');
  if (needsReading && parseReading(form.reading.gust).problem) gaps.push('reading');
  if (hasReading && form.reading.source === null) gaps.push('readingSource');
  if (mustBeComplete && answers.includes(null)) gaps.push('answers');
  if (!form.confirmed) gaps.push('confirmation');

  return gaps;
}
