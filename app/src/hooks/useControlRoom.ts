import { skipToken, useQuery } from '@tanstack/react-query';
import type { Turbine } from '@turmlog/contract';

import { queryKeys } from './queryKeys';
import { useServices } from '../contexts/ServicesContext';
import { distanceM } from '../rules/geo';
import { findTurbines } from '../storage/directory/turbines';
import { listControlRoomNumbers } from '../storage/work/siteNotes';

/** Farms in different parts of the country share names. */
const SAME_FARM_M = 20_000;

export interface ControlRoom {
  number: string;
  notedAt: Turbine;
}

/** The number that is noted at this turbine, or else at the nearest one of the same farm. */
export function useControlRoom(turbine: Turbine | undefined): ControlRoom | null {
  const { workDb, directoryDb } = useServices();

  async function find(here: Turbine): Promise<ControlRoom | null> {
    const numbers = await listControlRoomNumbers(workDb);
    const registered = await findTurbines(directoryDb, [...numbers.keys()]);

    const ofFarm = [...registered.values()]
      .filter(
        (other) =>
          other.windFarm !== null &&
          other.windFarm === here.windFarm &&
          distanceM(here, other) <= SAME_FARM_M,
      )
      .sort((a, b) => distanceM(here, a) - distanceM(here, b));

    for (const notedAt of [here, ...ofFarm]) {
      const number = numbers.get(notedAt.id);
      if (number) return { number, notedAt };
    }
    return null;
  }

  const { data = null } = useQuery({
    queryKey: [...queryKeys.siteNotes, 'controlRoom', turbine?.id],
    queryFn: turbine ? () => find(turbine) : skipToken,
  });
  return data;
}
