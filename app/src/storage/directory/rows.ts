import type { Turbine } from '@turmlog/contract';

import { toPoint } from '../../rules/map/mercator';
import { compact, foldWords, spaced } from '../../rules/search/words';
import type { SqlValue } from '../../types/database';

/** Ends a field in the haystack. No query holds it, so no match runs from one field into the next. */
export const FIELD_END = '|';

/** The order of the values in a row. */
// prettier-ignore
export const COLUMNS = [
  'haystack', 'nameWords', 'farmWords', 'x', 'y', 'downloadNumber',
  'id', 'name', 'windFarm', 'manufacturer', 'model',
  'status', 'temporarilyShutDown', 'commissioningDate',
  'lat', 'lon', 'offshore',
  'municipality', 'district', 'postcode', 'state',
  'hubHeightM', 'rotorDiameterM', 'ratedPowerKw', 'updatedAt',
];

interface Folded {
  compact: string;
  spaced: string;
}

/** Rows are arrays because SQLite finds a value by position far sooner than by name. */
export function toRows(turbines: Turbine[], downloadNumber: number): SqlValue[][] {
  const fold = rememberingFold();

  return turbines.map((turbine) => {
    const { haystack, nameWords, farmWords } = searchColumnsOf(turbine, fold);
    const { x, y } = toPoint(turbine);

    // prettier-ignore
    return [
      haystack, nameWords, farmWords, x, y, downloadNumber,
      turbine.id, turbine.name, turbine.windFarm, turbine.manufacturer, turbine.model,
      turbine.status, Number(turbine.temporarilyShutDown), turbine.commissioningDate,
      turbine.lat, turbine.lon, Number(turbine.offshore),
      turbine.municipality, turbine.district, turbine.postcode, turbine.state,
      turbine.hubHeightM, turbine.rotorDiameterM, turbine.ratedPowerKw, turbine.updatedAt,
    ];
  });
}

export function searchColumnsOf(
  turbine: Turbine,
  fold = rememberingFold(),
): Record<'haystack' | 'nameWords' | 'farmWords', string> {
  // A register number that stands in for a name would match "see" and nearly every digit.
  const name = fold(turbine.name === turbine.id ? null : turbine.name);
  const farm = fold(turbine.windFarm);
  const haystack = [
    name.compact,
    farm.compact,
    fold(turbine.manufacturer).compact,
    fold(turbine.model).compact,
    fold(turbine.municipality).compact,
  ].join(FIELD_END);

  return { haystack, nameWords: name.spaced, farmWords: farm.spaced };
}

/** Neighbours share their farm, maker, type and municipality, so most texts come many times. */
function rememberingFold(): (text: string | null) => Folded {
  const known = new Map<string | null, Folded>();

  return (text) => {
    const remembered = known.get(text);
    if (remembered) return remembered;

    const words = foldWords(text ?? '');
    const folded = { compact: compact(words), spaced: spaced(words) };
    known.set(text, folded);
    return folded;
  };
}
