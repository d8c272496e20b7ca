import Papa from 'papaparse';

import type { Localizer } from '../../i18n/createLocalizer';
import type { Language } from '../../types/language';

/** A day is given as an ISO date, which Excel reads in any language. Null is an empty cell. */
export type CsvRow = (string | number | null)[];

/** A German Excel splits at semicolons, because the comma is its decimal mark. */
const DELIMITERS: Record<Language, string> = { de: ';', en: ',' };

/** Papa Parse's own pattern misses a formula that has a line break. */
const FORMULA_START = /^[=+\-@\t\r]/;

/** Returns a CSV that Excel opens with a double click, if it has the localizer's language. */
export function toCsv(rows: CsvRow[], { format, language }: Localizer): string {
  const cells = rows.map((row) =>
    row.map((cell) => (typeof cell === 'number' ? format.plainNumber(cell) : cell)),
  );
  const csv = Papa.unparse(cells, {
    delimiter: DELIMITERS[language],
    escapeFormulae: FORMULA_START,
  });

  // Excel reads the file as UTF-8 only if it starts with this mark.
  return Papa.BYTE_ORDER_MARK + csv;
}
