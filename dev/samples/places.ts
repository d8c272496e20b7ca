import { base, Faker } from '@faker-js/faker';
import { distance } from '@turf/distance';
import type { Place, PlaceCategory, PlacesQuery, Position } from '@turmlog/contract';

import { isOnGermanLand } from './land.ts';
import { placeName } from './placeName.ts';
import type { PlaceFacts } from '../../server/src/db/places.ts';

/** The weights are about the shares in OpenStreetMap. */
const KINDS: { weight: number; value: { category: PlaceCategory; words: string[] } }[] = [
  { weight: 19, value: { category: 'hotel', words: ['Hotel', 'Landgasthof', 'Pension'] } },
  { weight: 6, value: { category: 'fuel', words: ['Tankstelle', 'Autohof'] } },
  { weight: 61, value: { category: 'food', words: ['Imbiss', 'Café', 'Pizzeria', 'Dorfkrug'] } },
  { weight: 12, value: { category: 'supermarket', words: ['Frischemarkt', 'Landmarkt'] } },
  { weight: 2, value: { category: 'hospital', words: ['Klinikum', 'Kreiskrankenhaus'] } },
];
const OPENING_HOURS = [
  null,
  '24/7',
  'Mo-Sa 07:00-21:00; Su,PH off',
  'Tu-Su 11:30-14:00,17:00-22:00',
];

/** Returns the same made-up places every time. They lie on German land unless `positionOf` is given. */
export function samplePlaces(
  count = 30_000,
  positionOf: (faker: Faker, index: number) => Position = positionOnLand,
): PlaceFacts[] {
  const faker = new Faker({ locale: base, seed: 2027 });

  return Array.from({ length: count }, (_, index) => {
    const { category, words } = faker.helpers.weightedArrayElement(KINDS);

    return {
      id: `node/${index + 1}`,
      category,
      name: `${faker.helpers.arrayElement(words)} ${placeName(faker)}`,
      ...positionOf(faker, index),
      // These numbers are set aside for films, and reach nobody.
      phone: faker.datatype.boolean(0.6) ? `+49 40 66969${faker.string.numeric(3)}` : null,
      openingHours: faker.helpers.arrayElement(OPENING_HOURS),
    };
  });
}

export function positionOnLand(faker: Faker): Position {
  const position = {
    lat: faker.number.float({ min: 47.3, max: 55, fractionDigits: 6 }),
    lon: faker.number.float({ min: 5.9, max: 15, fractionDigits: 6 }),
  };
  return isOnGermanLand(position) ? position : positionOnLand(faker);
}

/** Computes the response of /poi by measuring the distance to every place. */
export function nearestByBruteForce(places: PlaceFacts[], query: PlacesQuery): Place[] {
  return places
    .filter(({ category }) => category === query.category)
    .map((place) => ({
      ...place,
      distanceKm: distance([query.lon, query.lat], [place.lon, place.lat]),
    }))
    .filter(({ distanceKm }) => distanceKm <= query.radiusKm)
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .slice(0, query.limit);
}
