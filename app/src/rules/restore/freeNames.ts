import type { PdfReport } from '../../types/report';
import type { Wrench } from '../../types/torque';
import { freePdfName } from '../fileNames';
import { isWrenchNameTaken } from '../torque/wrenchName';

/** Another PDF of the same job may have been made on this phone. */
export function withFreePaths(reports: PdfReport[], own: PdfReport[]): PdfReport[] {
  const taken = new Set(own.map(({ filePath }) => filePath.toLowerCase()));
  const ownIds = new Set(own.map(({ id }) => id));

  return reports.map((report) => {
    if (ownIds.has(report.id)) return report;

    const filePath = freePdfName(report.filePath.replace(/\.pdf$/, ''), taken);
    taken.add(filePath.toLowerCase());

    return { ...report, filePath };
  });
}

/** A wrench that was typed in on both phones has two ids, and is known by its name. */
export function withOwnIds(wrenches: Wrench[], own: Wrench[]): Wrench[] {
  const onlyOwn = own.filter(({ id }) => !wrenches.some((wrench) => wrench.id === id));

  return wrenches.map((wrench) => {
    if (own.some(({ id }) => id === wrench.id)) return wrench;

    const twin = onlyOwn.find((other) => isWrenchNameTaken(wrench.name, [other]));
    return twin ? { ...wrench, id: twin.id, name: twin.name } : wrench;
  });
}

/** After a renaming, a name in the file can belong to another wrench on this phone. */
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
