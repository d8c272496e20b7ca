import { areNear, plainFarmName } from './sameFarm';
import { withoutFarmWords } from './turbineLabels';
import type { JobSummary } from '../types/job';
import type { NamedTurbine } from '../types/stored';

const MAX_UNSHORTENED_NAME_LENGTH = 13;
const REGISTER_DIGITS_SHOWN = 4;

type AtTurbine = Pick<JobSummary, 'turbine' | 'turbineLabel'>;

interface FarmGroup<Item> {
  site: string;
  items: [Item, ...Item[]];
}

/**
 * The groups come in the order of their first items. Turbines without a farm go by municipality,
 * and items of different sections, such as days, never share a group.
 */
export function groupByFarm<Item extends AtTurbine>(
  items: Item[],
  sectionOf: (item: Item) => string = () => '',
): FarmGroup<Item>[] {
  const groupsByKey = new Map<string, FarmGroup<Item>[]>();

  for (const item of items) {
    const { site, plainName } = placeOf(item);
    const key = [sectionOf(item), plainName].join();
    const namesakes = groupsByKey.get(key) ?? [];
    const group = namesakes.find(
      ({ items: [first] }) => first.turbine && item.turbine && areNear(first.turbine, item.turbine),
    );

    if (group) group.items.push(item);
    else groupsByKey.set(key, [...namesakes, { site, items: [item] }]);
  }

  return [...groupsByKey.values()].flat();
}

export function placeOf({ turbine, turbineLabel }: AtTurbine): {
  site: string;
  plainName: string;
} {
  const farm = turbine?.windFarm ?? '';
  const plainName = plainFarmName(farm);
  if (plainName !== null) return { site: farm, plainName };

  const site = turbine?.municipality ?? turbine?.district ?? turbineLabel;
  return { site, plainName: site };
}

/** Returns as much of a turbine's name as tells it from the others under its farm's heading. */
export function nameInFarm(turbine: NamedTurbine, neighbours: NamedTurbine[]): string {
  const name = shortName(turbine);
  const namesakes = neighbours.filter(
    (other) => other.id !== turbine.id && shortName(other) === name,
  );
  if (namesakes.length === 0) return name;

  const hasTwin = namesakes.some((other) => other.name === turbine.name);
  return hasTwin ? `${name} …${turbine.id.slice(-REGISTER_DIGITS_SHOWN)}` : turbine.name;
}

function shortName(turbine: NamedTurbine): string {
  return turbine.name.length > MAX_UNSHORTENED_NAME_LENGTH
    ? withoutFarmWords(turbine)
    : turbine.name;
}
