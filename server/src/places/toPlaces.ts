import { PLACE_CATEGORIES, type PlaceCategory } from '@turmlog/contract';

import { CATEGORY_TAGS } from './categories.ts';
import type { OsmElement } from './overpassResponse.ts';
import type { PlaceFacts } from '../db/places.ts';

export const WITHOUT_POSITION = 'without a position';

const PHONE_TAGS = ['phone', 'contact:phone', 'mobile', 'contact:mobile', 'phone:mobile'];

type Tags = OsmElement['tags'];

/** Returns one place for each category that the element belongs to. */
export function toPlaces(element: OsmElement): PlaceFacts[] | { skipped: string } {
  const { tags } = element;
  const categories = PLACE_CATEGORIES.filter((category) => belongsTo(category, tags));
  if (categories.length === 0) return { skipped: 'in no category' };

  // A building has a centre in place of a position.
  const { lat, lon } = element.center ?? element;
  if (lat === undefined || lon === undefined) return { skipped: WITHOUT_POSITION };

  const place = {
    id: `${element.type}/${element.id}`,
    name: firstOf(tags, ['name', 'brand', 'operator']),
    lat,
    lon,
    phone: splitPhoneNumbers(firstOf(tags, PHONE_TAGS))[0] ?? null,
    openingHours: firstOf(tags, ['opening_hours']),
  };
  return categories.map((category) => ({ ...place, category }));
}

function belongsTo(category: PlaceCategory, tags: Tags): boolean {
  const { key, values } = CATEGORY_TAGS[category];

  return values.includes(tags[key] ?? '');
}

function firstOf(tags: Tags, keys: string[]): string | null {
  return keys.map((key) => tags[key]?.trim()).find(Boolean) ?? null;
}

/** A slash is no separator: it follows the area code in "0421/123456". */
function splitPhoneNumbers(phones: string | null): string[] {
  return (phones ?? '').split(/\s*[;,]\s*/).filter(Boolean);
}
