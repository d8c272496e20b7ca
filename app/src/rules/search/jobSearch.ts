import { parseQuery, type SearchTerm } from './query';
import { shortenSaints } from './saint';
import { foldWords, isNumber, joinCompact, joinPadded } from './words';
import type { JobSummary } from '../../types/job';

export type SearchedFields = Pick<
  JobSummary,
  'title' | 'turbineLabel' | 'customer' | 'orderNumber'
>;

/** This mark sets a turbine's numbers apart, so that "WEA 7" misses the order A-0007. */
const TURBINE_NUMBER_MARK = '#';

/** Returns the folded text in which a job is searched. */
export function searchTextOf({
  title,
  turbineLabel,
  customer,
  orderNumber,
}: SearchedFields): string {
  const turbineWords = foldWords(turbineLabel);
  const fields = [turbineWords, ...[title, customer, orderNumber].map(foldWords)];

  return joinPadded([
    ...fields.flatMap(shortenSaints),
    ...fields.map(joinCompact),
    ...turbineWords.filter(isNumber).map((number) => TURBINE_NUMBER_MARK + number),
  ]);
}

/** Keeps the leading zeros that folding drops, so that any part of an order number is found. */
export function plainOrderNumber(text: string): string {
  return text.toLowerCase().replace(/[\s./_-]/g, '');
}

/**
 * Returns the ways to read a typed text: as one phrase, and as terms in any order. A job matches if
 * its search text includes every part of one reading.
 */
export function readingsOf(text: string): string[][] {
  const query = parseQuery(text);
  if (query === null) return [];

  const parts = query.terms.map((term, index) => partOf(term, query.terms[index - 1]));
  return [parts, [joinPadded(query.words)]];
}

/** A word may be part of a longer one, as in "Jahreswartung". A number has to be whole. */
function partOf({ kind, prefix, value }: SearchTerm, previous: SearchTerm | undefined): string {
  if (kind === 'word') return value;
  if (kind === 'saint') return ` ${prefix} ${value}`;
  if (kind === 'turbineNumber') return joinPadded([TURBINE_NUMBER_MARK + value]);
  if (prefix !== '') return joinPadded([prefix, value]);

  // Numbers that follow each other belong together, as in "2027-0142".
  const continuesNumber = previous && previous.kind !== 'turbineNumber' && isNumber(previous.value);
  return joinPadded(continuesNumber ? [previous.value, value] : [value]);
}
