import type { PdfReport } from '../../types/report';
import type { Wrench } from '../../types/torque';
import { uniquePdfName } from '../fileNames';
import { isWrenchNameTaken } from '../torque/wrenchName';

/** Gives each PDF that is not on the phone yet a path that no other file has. */
export function withUniquePaths(
  reports: PdfReport[],
  takenPaths: string[],
  idsOnPhone: Set<string>,
): PdfReport[] {
  const taken = new Set(takenPaths.map((path) => path.toLowerCase()));

  return reports.map((report) => {
    if (idsOnPhone.has(report.id)) return report;

    const filePath = uniquePdfName(report.filePath.replace(/\.pdf$/, ''), taken);
    taken.add(filePath.toLowerCase());

    return { ...report, filePath };
  });
}

/** A wrench that was entered on both phones has two ids, so it is matched by its name. */
export function withOwnIds(wrenches: Wrench[], own: Wrench[]): Wrench[] {
  const onlyOwn = own.filter(({ id }) => !wrenches.some((wrench) => wrench.id === id));

  return wrenches.map((wrench) => {
    if (own.some(({ id }) => id === wrench.id)) return wrench;

    const twin = onlyOwn.find((other) => isWrenchNameTaken(wrench.name, [other]));
    return twin ? { ...wrench, id: twin.id, name: twin.name } : wrench;
  });
}

/** Numbers a restored name that another wrench on this phone has, which can happen after a rename. */
export function withUniqueNames(wrenches: Wrench[], own: Wrench[]): Wrench[] {
  const named: Wrench[] = [];

  for (const wrench of wrenches) {
    const others = [...own, ...named].filter(({ id }) => id !== wrench.id);

    let { name } = wrench;
    for (let copy = 2; isWrenchNameTaken(name, others); copy++) name = `${wrench.name} (${copy})`;
    named.push({ ...wrench, name });
  }
  return named;
}
