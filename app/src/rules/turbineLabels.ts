import type { Turbine } from '@turmlog/contract';

import type { NamedTurbine } from '../types/stored';
import { joinCompact, foldWords } from './search/words';

const FARM_WORD = /^(wp|\S*windpark|windfeld|gmbh|&|co\.?|(co\.?)?kg)$/i;

/** Returns the place that is shown with a name, because hundreds of turbines are called "WEA 1". */
export function siteOf(turbine: NamedTurbine): string {
  // Some operators enter the turbine's own name as its farm.
  const farm = turbine.windFarm === turbine.name ? null : turbine.windFarm;

  return farm ?? turbine.municipality ?? turbine.district ?? turbine.id;
}

/** Returns null if the name already includes the site, as in "WEA 7 Windpark Nordfeld". */
export function siteBesideName(turbine: NamedTurbine): string | null {
  const site = siteOf(turbine);

  return turbine.name.includes(site) ? null : site;
}

export function nameAndSite(turbine: NamedTurbine): string {
  return [turbine.name, siteBesideName(turbine)].filter(Boolean).join(' · ');
}

/** Turns "Windpark Nordfeld WEA 7" into "WEA 7". A name that has no other words stays whole. */
export function withoutFarmWords({ name, windFarm }: Pick<Turbine, 'name' | 'windFarm'>): string {
  const words = name.split(/[\s_]+/).filter((word) => word !== '-');
  const farmWords = (windFarm ?? '').toLowerCase().split(/[\s_]+/);
  // A word with a digit may be what tells the turbine apart, even if its farm has it too.
  const own = words.filter(
    (word) => /\d/.test(word) || !(FARM_WORD.test(word) || farmWords.includes(word.toLowerCase())),
  );

  return (own.length > 0 ? own : words).join(' ');
}

/** Returns a text such as "Vestas V90", without repeating a manufacturer that starts the model. */
export function makeOf({ manufacturer, model }: Turbine): string | null {
  if (manufacturer === null || model === null) return manufacturer ?? model;

  const startsWithManufacturer = model.toLowerCase().startsWith(manufacturer.toLowerCase());
  return startsWithManufacturer ? model : `${manufacturer} ${model}`;
}

export interface Distinction {
  fact: 'municipality' | 'make' | 'year' | 'registerNumber';
  value: string;
}

/** The facts that a technician recognises soonest come first. */
const DISTINGUISHING_FACTS: [Distinction['fact'], (turbine: Turbine) => string | null][] = [
  ['municipality', ({ municipality }) => municipality],
  ['make', makeOf],
  ['year', ({ commissioningDate }) => commissioningDate?.slice(0, 4) ?? null],
];

/**
 * Returns a fact that tells a turbine from listed ones with the same name and site, or null if
 * there are none.
 */
export function distinctionOf(turbine: Turbine, listed: Turbine[]): Distinction | null {
  const twins = listed.filter(
    (other) =>
      other.id !== turbine.id && other.name === turbine.name && siteOf(other) === siteOf(turbine),
  );
  if (twins.length === 0) return null;

  for (const [fact, valueOf] of DISTINGUISHING_FACTS) {
    const value = valueOf(turbine);
    if (value !== null && !twins.some((twin) => equalsFolded(valueOf(twin) ?? '', value)))
      return { fact, value };
  }
  return { fact: 'registerNumber', value: turbine.id };
}

/** Ignores spelling, so that "E-82" equals "E82". */
function equalsFolded(a: string, b: string): boolean {
  return joinCompact(foldWords(a)) === joinCompact(foldWords(b));
}
