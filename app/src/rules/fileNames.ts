import slugify from 'slugify';

import { siteBesideName } from './turbineLabels';
import type { Job } from '../types/job';

const LONGEST_PART = 40;

// The library's own German would make "OElprobe" of "Ölprobe".
slugify.extend({ ä: 'ae', ö: 'oe', ü: 'ue', Ä: 'Ae', Ö: 'Oe', Ü: 'Ue' });

/**
 * The namer gives names such as 2027-01-07_Windpark-Nordfeld_WEA-07_Flange-check.pdf, with _2 if
 * that name is taken or it has given it before.
 */
export function createReportNamer(taken: string[] = []): (job: Job) => string {
  const takenNames = new Set(taken.map((name) => name.toLowerCase()));

  return ({ date, turbine, title }) => {
    const stem = [date, siteBesideName(turbine) ?? '', turbine.name, title]
      .map(harmless)
      .filter(Boolean)
      .join('_');
    const name = freePdfName(stem, takenNames);
    takenNames.add(name.toLowerCase());

    return name;
  };
}

/** The taken names are in lower case, since the office's computer may not tell capitals apart. */
export function freePdfName(stem: string, takenNames: Set<string>): string {
  let name = `${stem}.pdf`;
  for (let copy = 2; takenNames.has(name.toLowerCase()); copy++) name = `${stem}_${copy}.pdf`;

  return name;
}

export function fileNameOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function harmless(text: string): string {
  const words = text.replace(/[\p{Punctuation}\p{Symbol}]/gu, ' ');

  return slugify(words, { strict: true }).slice(0, LONGEST_PART);
}
