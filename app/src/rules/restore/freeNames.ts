import type { PdfReport } from '../../types/report';
import type { Wrench } from '../../types/torque';
import { freePdfName } from '../fileNames';
import { isWrenchNameTaken } from '../torque/wrenchName';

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
export function withFreeNames(wrenches: Wrench[], own: Wrench[]): Wrench[] {
  const named: Wrench[] = [];

  for (const wrench of wrenches) {
    const others = [...own, ...named].filter(({ id }) => id !== wrench.id);

    let { name } = wrench;
    for (let copy = 2; isWrenchNameTaken(name, others); copy++) name = `${wrench.name} (${copy})`;
    named.push({ ...wrench, name });
  }
  return named;
}
