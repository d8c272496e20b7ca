import type { Turbine } from '@turmlog/contract';

import { distanceM } from './geo';
import { foldWords } from './search/words';

type FarmTurbine = Pick<Turbine, 'windFarm' | 'lat' | 'lon'>;

/** Farms in different parts of the country share names. */
const MAX_FARM_WIDTH_M = 20_000;

/** These words say that it is a farm, a company or a single turbine, but not which one. */
const GENERIC_WORDS = new Set(
  foldWords(`Windpark WP Windfeld WF Windfarm Windkraftpark Windenergiepark WEP Energiepark
    Bürgerwindpark Bürgerwind BWP Offshore OWP Wind Park Windkraft Windenergie
    GmbH mbH Co KG GbR UG AG eG und Nr
    WEA WKA Anlage Windkraftanlage Windenergieanlage Windrad Einzelanlage Einzel kein keiner ohne`),
);
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x'];

/** Two turbines are in the same farm if its name is the same, spelling aside, and they are near each other. */
export function isSameFarm(a: FarmTurbine, b: FarmTurbine): boolean {
  const name = plainFarmName(a.windFarm);

  return name !== null && name === plainFarmName(b.windFarm) && distanceM(a, b) <= MAX_FARM_WIDTH_M;
}

/** "WP Groß-Beuchte II" gives "grossbeuchte2". "Einzelanlage" and "WEA 1" name no farm and give null. */
function plainFarmName(windFarm: string | null): string | null {
  const name = foldWords(windFarm ?? '')
    .filter((word) => !GENERIC_WORDS.has(word))
    .map((word) => (ROMAN_NUMERALS.includes(word) ? ROMAN_NUMERALS.indexOf(word) + 1 : word))
    .join('');

  return /[a-z]/.test(name) ? name : null;
}
