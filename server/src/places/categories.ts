import type { PlaceCategory } from '@turmlog/contract';

/** These OpenStreetMap tags put a place into a category. */
export const CATEGORY_TAGS: Record<PlaceCategory, { key: string; values: string[] }> = {
  hotel: { key: 'tourism', values: ['hotel', 'motel', 'guest_house', 'hostel'] },
  fuel: { key: 'amenity', values: ['fuel'] },
  food: { key: 'amenity', values: ['restaurant', 'fast_food', 'cafe'] },
  supermarket: { key: 'shop', values: ['supermarket'] },
  hospital: { key: 'amenity', values: ['hospital'] },
};
