import type { Turbine } from '@turmlog/contract';

import { dotted } from './dotted';
import { compact, foldWords } from './search/words';

/** Hundreds of turbines are called "WEA 1", so a name never stands without this. */
export function siteOf(turbine: Turbine): string {
  // Some operators enter the turbine's own name as its farm.
  const farm = turbine.windFarm === turbine.name ? null : turbine.windFarm;

  return farm ?? turbine.municipality ?? turbine.district ?? turbine.id;
}

/** Null where the name has it already, as in "WEA 7 Windpark Nordfeld". */
export function siteBesideName(turbine: Turbine): string | null {
  const site = siteOf(turbine);

  return turbine.name.includes(site) ? null : site;
}

export function nameAndSite(turbine: Turbine): string {
  return dotted(turbine.name, siteBesideName(turbine));
}

/** "Vestas V90", also where the register's type already begins with the brand. */
export function makeOf({ manufacturer, model }: Turbine): string | null {
  if (manufacturer === null || model === null) return manufacturer ?? model;

  const namesBrand = model.toLowerCase().startsWith(manufacturer.toLowerCase());
  return namesBrand ? model : `${manufacturer} ${model}`;
}

export interface Distinction {
  fact: 'municipality' | 'make' | 'year' | 'registerNumber';
  value: string;
}

/** The facts that a technician recognises soonest come first. */
const TELLING_FACTS: [Distinction['fact'], (turbine: Turbine) => string | null][] = [
  ['municipality', ({ municipality }) => municipality],
  ['make', makeOf],
  ['year', ({ commissioningDate }) => commissioningDate?.slice(0, 4) ?? null],
];

/** Gives a fact that no other listed turbine of the same name and site shares, if there is such a twin. */
export function distinctionOf(turbine: Turbine, listed: Turbine[]): Distinction | null {
  const twins = listed.filter(
    (other) =>
      other.id !== turbine.id && other.name === turbine.name && siteOf(other) === siteOf(turbine),
  );
  if (twins.length === 0) return null;

  for (const [fact, valueOf] of TELLING_FACTS) {
    const value = valueOf(turbine);
    if (value !== null && !twins.some((twin) => readAlike(valueOf(twin) ?? '', value)))
      return { fact, value };
  }
  return { fact: 'registerNumber', value: turbine.id };
}

/** "E-82" and "E82" tell nothing apart. */
function readAlike(a: string, b: string): boolean {
  return compact(foldWords(a)) === compact(foldWords(b));
}
