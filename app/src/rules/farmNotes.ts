import type { Turbine } from '@turmlog/contract';

import { distanceM } from './geo';
import { isSameFarm } from './sameFarm';
import type { FarmNote, FarmNoteField, NotedSite } from '../types/siteNotes';

/** Finds the turbine's own note, or else that of the nearest neighbour in its farm. */
export function findFarmNote(
  turbine: Turbine,
  field: FarmNoteField,
  sites: NotedSite[],
): FarmNote | null {
  const noted = sites.filter(({ notes }) => notes[field] !== '');

  const own = noted.find((site) => site.turbineId === turbine.id);
  if (own) return { text: own.notes[field], neighbour: null };

  const [nearest] = noted
    .flatMap(({ turbine: neighbour, notes }) =>
      neighbour ? [{ text: notes[field], neighbour }] : [],
    )
    .filter(({ neighbour }) => isSameFarm(turbine, neighbour))
    .sort((a, b) => distanceM(turbine, a.neighbour) - distanceM(turbine, b.neighbour));
  return nearest ?? null;
}
