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

  const own = noted.find((site) => site.turbine.id === turbine.id);
  if (own) return { text: own.notes[field], neighbour: null };

  const [nearest] = noted
    .filter((site) => isSameFarm(turbine, site.turbine))
    .sort((a, b) => distanceM(turbine, a.turbine) - distanceM(turbine, b.turbine));
  return nearest ? { text: nearest.notes[field], neighbour: nearest.turbine } : null;
}
