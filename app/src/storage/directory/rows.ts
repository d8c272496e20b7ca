import type { Turbine } from '@turmlog/contract';

import { toPoint } from '../../rules/map/mercator';
import { joinCompact, foldWords, joinPadded } from '../../rules/search/words';
import type { SqlValue } from '../../types/database';

/**
 * The column `haystack` holds a turbine's searchable fields, joined by this separator. No query
 * contains the separator, so no match spans two fields.
 */
export const FIELD_SEPARATOR = '|';

type SearchColumn = 'haystack' | 'nameWords' | 'farmWords';
type TurbineRow = Record<keyof Turbine | SearchColumn | 'x' | 'y' | 'downloadNumber', SqlValue>;

interface Folded {
  compact: string;
  spaced: string;
}

export function toRows(turbines: Turbine[], downloadNumber: number): TurbineRow[] {
  const fold = memoizedFold();

  return turbines.map((turbine) => {
    const { haystack, nameWords, farmWords } = searchColumnsOf(turbine, fold);
    const { x, y } = toPoint(turbine);

    return {
      haystack,
      nameWords,
      farmWords,
      x,
      y,
      downloadNumber,
      id: turbine.id,
      name: turbine.name,
      windFarm: turbine.windFarm,
      manufacturer: turbine.manufacturer,
      model: turbine.model,
      status: turbine.status,
      temporarilyShutDown: Number(turbine.temporarilyShutDown),
      commissioningDate: turbine.commissioningDate,
      lat: turbine.lat,
      lon: turbine.lon,
      offshore: Number(turbine.offshore),
      municipality: turbine.municipality,
      district: turbine.district,
      postcode: turbine.postcode,
      state: turbine.state,
      hubHeightM: turbine.hubHeightM,
      rotorDiameterM: turbine.rotorDiameterM,
      ratedPowerKw: turbine.ratedPowerKw,
      updatedAt: turbine.updatedAt,
    };
  });
}

export function searchColumnsOf(
  turbine: Turbine,
  fold = memoizedFold(),
): Record<SearchColumn, string> {
  // A register number that stands in for a name would match "see" and nearly every digit.
  const name = fold(turbine.name === turbine.id ? null : turbine.name);
  const farm = fold(turbine.windFarm);
  const haystack = [
    name.compact,
    farm.compact,
    fold(turbine.manufacturer).compact,
    fold(turbine.model).compact,
    fold(turbine.municipality).compact,
  ].join(FIELD_SEPARATOR);

  return { haystack, nameWords: name.spaced, farmWords: farm.spaced };
}

/**
 * Caches the folded texts, because neighbouring turbines share their farm, manufacturer, type and
 * municipality.
 */
function memoizedFold(): (text: string | null) => Folded {
  const cache = new Map<string | null, Folded>();

  return (text) => {
    const cached = cache.get(text);
    if (cached) return cached;

    const words = foldWords(text ?? '');
    const folded = { compact: joinCompact(words), spaced: joinPadded(words) };
    cache.set(text, folded);
    return folded;
  };
}
