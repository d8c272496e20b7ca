import type { PdfReport } from '../../types/report';
import type { Wrench } from '../../types/torque';
import { freePdfName } from '../fileNames';
import { wrenchNameProblem } from '../torque/wrenchName';

/** Another PDF of the same job may have been made on this phone. */
export function withFreePaths(reports: PdfReport[], own: PdfReport[]): PdfReport[] {
  const taken = new Set(own.map(({ filePath }) => filePath.toLowerCase()));

  return reports.map((report) => {
    const filePath = freePdfName(report.filePath.replace(/\.pdf$/, ''), taken);
    taken.add(filePath.toLowerCase());

    return { ...report, filePath };
  });
}

/** The same wrench may have been typed in again on this phone. */
export function withFreeName(wrench: Wrench, own: Wrench[]): Wrench {
  const others = own.filter(({ id }) => id !== wrench.id);

  let { name } = wrench;
  for (let copy = 2; wrenchNameProblem(name, others) === 'taken'; copy++)
    name = `${wrench.name} (${copy})`;

  return { ...wrench, name };
}
