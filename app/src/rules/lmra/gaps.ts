import { namedCrew } from './crew';
import { repliesOf } from './questions';
import { parseReading } from './wind';
import type { Assessment, LmraForm, StopReason } from '../../types/lmra';
import { parseLimit } from '../weather/limit';

export type Gap =
  'activity' | 'name' | 'liftLimit' | 'reading' | 'readingSource' | 'answers' | 'confirmation';

/** Each of these settles the result, so nothing else stands in the way of recording it. */
const SETTLING_REASONS: StopReason[] = ['answeredNo', 'readingAboveLimit'];

/** What keeps a form from being submitted, from its top to its end. */
export function gapsOf(form: LmraForm, assessment: Assessment | null): Gap[] {
  const answers = repliesOf(form).map(({ answer }) => answer);
  const mustBeWhole = !assessment?.reasons.some((reason) => SETTLING_REASONS.includes(reason));
  const isLift = form.activity === 'crane';
  const hasLiftLimit = form.liftLimit.trim() !== '';
  const hasReading = form.reading.gust.trim() !== '';
  const needsLiftLimit = isLift && (mustBeWhole || hasLiftLimit);
  const needsReading = hasReading || (isLift && mustBeWhole);

  const gaps: Gap[] = [];
  if (form.activity === null) gaps.push('activity');
  if (namedCrew(form.crew).length === 0) gaps.push('name');
  if (needsLiftLimit && parseLimit(form.liftLimit).problem) gaps.push('liftLimit');
  if (needsReading && parseReading(form.reading.gust).problem) gaps.push('reading');
  if (hasReading && form.reading.source === null) gaps.push('readingSource');
  if (mustBeWhole && answers.includes(null)) gaps.push('answers');
  if (!form.confirmed) gaps.push('confirmation');

  return gaps;
}
