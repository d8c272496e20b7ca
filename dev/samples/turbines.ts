import { base, Faker } from '@faker-js/faker';
import type { Position } from '@turmlog/contract';

import { isOnGermanLand } from './land.ts';
import { placeName } from './placeName.ts';
import { REGIONS, type Region } from './regions.ts';
import { LAND_TYPES, SEA_TYPES } from './turbineTypes.ts';
import type { TurbineFacts } from '../../server/src/db/turbines.ts';

const SEED = 2027;
const FIRST_PLANNED_YEAR = 2027;
const FARM_WORDS = ['Windpark', 'Windpark', 'WP', 'Bürgerwindpark', 'Windfeld'];
/** Turbines stand about 450 m apart in both directions. */
const SPACING = { lat: 0.004, lon: 0.0066 };

type FarmFacts = Omit<TurbineFacts, 'id' | 'name' | 'temporarilyShutDown' | keyof Position>;

/** Returns made-up turbines in farms. The same count always gives the same turbines. */
export function sampleTurbines(count = 40_000): TurbineFacts[] {
  const faker = new Faker({ locale: base, seed: SEED });
  const regions = REGIONS.map((region) => ({ weight: region.weight, value: region }));

  const turbines: TurbineFacts[] = [];
  while (turbines.length < count) {
    turbines.push(...sampleFarm(faker, faker.helpers.weightedArrayElement(regions)));
  }
  return turbines.slice(0, count);
}

function sampleFarm(faker: Faker, region: Region): TurbineFacts[] {
  const farm = farmFacts(faker, region);
  const nameOf = namingScheme(faker);
  const size = faker.number.int(farm.offshore ? { min: 40, max: 80 } : { min: 1, max: 11 });

  return layOut(faker, region, size)
    .filter((position) => isOnGermanLand(position) !== farm.offshore)
    .map((position, index) => ({
      ...farm,
      ...position,
      id: `SEE9${faker.string.numeric(11)}`,
      name: nameOf(index + 1),
      temporarilyShutDown: farm.status === 'existing' && faker.datatype.boolean(0.002),
    }));
}

function farmFacts(faker: Faker, { state, district, postcodeZone }: Region): FarmFacts {
  const offshore = state === 'AWZ';
  const { firstYear, ...type } = faker.helpers.arrayElement(offshore ? SEA_TYPES : LAND_TYPES);
  const built = faker.date.between({ from: `${firstYear}-06-01`, to: `${firstYear + 4}-06-01` });
  const place = placeName(faker);

  return {
    ...type,
    // The real register has such gaps too.
    hubHeightM: faker.datatype.boolean(0.015) ? null : type.hubHeightM,
    windFarm: offshore ? `OWP ${place}grund` : `${faker.helpers.arrayElement(FARM_WORDS)} ${place}`,
    status: firstYear >= FIRST_PLANNED_YEAR ? 'planned' : 'existing',
    commissioningDate: built.toISOString().slice(0, 10),
    offshore,
    municipality: offshore ? null : faker.helpers.arrayElement([place, placeName(faker)]),
    district,
    postcode: postcodeZone && postcodeZone + faker.string.numeric(3),
    state,
  };
}

function namingScheme(faker: Faker): (number: number) => string {
  const firstSerial = faker.number.int({ min: 100_000, max: 1_600_000 });

  return faker.helpers.arrayElement([
    (number: number) => `WEA ${number}`,
    (number: number) => `WEA ${String(number).padStart(2, '0')}`,
    (number: number) => `WKA ${number} (${firstSerial + number})`,
    (number: number) => String(firstSerial + number),
  ]);
}

/** Places the turbines on a loose grid somewhere in the region. */
function layOut(faker: Faker, region: Region, size: number): Position[] {
  const scatter = (): number => faker.number.float() - faker.number.float();
  const reach = region.state === 'AWZ' ? 0.35 : 0.75;
  const corner = { lat: region.lat + scatter() * reach, lon: region.lon + scatter() * reach * 1.6 };
  const columns = Math.ceil(Math.sqrt(size));

  return Array.from({ length: size }, (_, index) => ({
    lat: sixDecimals(corner.lat + (Math.floor(index / columns) + scatter() / 3) * SPACING.lat),
    lon: sixDecimals(corner.lon + ((index % columns) + scatter() / 3) * SPACING.lon),
  }));
}

function sixDecimals(degrees: number): number {
  return Number(degrees.toFixed(6));
}
