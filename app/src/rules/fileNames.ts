import slugify from 'slugify';

import { siteBesideName } from './turbineLabels';
import type { Job } from '../types/job';

const MAX_PART_LENGTH = 40;

// The German locale of slugify would turn "Ölprobe" into "OElprobe".
slugify.extend({ ä: 'ae', ö: 'oe', ü: 'ue', Ä: 'Ae', Ö: 'Oe', Ü: 'Ue' });

/**
 * Returns a function that makes names such as 2027-01-07_Windpark-Nordfeld_WEA-07_Flange-check.pdf.
 * It adds _2 to a name that is taken or that it has returned before.
 */
export function createReportNamer(taken: string[] = []): (job: Job) => string {
  const takenNames = new Set(taken.map((name) => name.toLowerCase()));

  return ({ date, turbine, title }) => {
    const stem = [date, siteBesideName(turbine) ?? '', turbine.name, title]
      .map(toFileNamePart)
      .filter(Boolean)
      .join('_');
    const name = uniquePdfName(stem, takenNames);
    takenNames.add(name.toLowerCase());

    return name;
  };
}

/** `takenNames` must be in lower case, because the recipient's file system may ignore case. */
export function uniquePdfName(stem: string, takenNames: Set<string>): string {
  let name = `${stem}.pdf`;
  for (let copy = 2; takenNames.has(name.toLowerCase()); copy++) name = `${stem}_${copy}.pdf`;

  return name;
}

/** A zip whose jobs all have one customer is named after them, so that it reaches no other. */
export function reportZipName(
  day: string,
  jobs: Pick<Job, 'customer'>[],
  zipNumber: number,
): string {
  const customers = [...new Set(jobs.map(({ customer }) => customer))];
  const parts = ['Turmlog', day];
  if (customers.length === 1) parts.push(...customers.map(toFileNamePart));
  if (zipNumber > 1) parts.push(String(zipNumber));

  return `${parts.filter(Boolean).join('_')}.zip`;
}

export function fileNameOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function toFileNamePart(text: string): string {
  const words = text.replace(/[\p{Punctuation}\p{Symbol}]/gu, ' ');

  return slugify(words, { strict: true }).slice(0, MAX_PART_LENGTH);
}
