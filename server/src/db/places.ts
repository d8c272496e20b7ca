import type { Place, PlaceCategory, PlacesQuery } from '@turmlog/contract';
import type { Pool } from 'pg';

const EARTH_RADIUS_KM = 6371.0088;
const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

/** Near a city this much of the radius holds enough places, which spares measuring thousands. */
const INNER_RADIUS_SHARE = 1 / 6;

/** These facts are what OpenStreetMap says about a place. */
export type PlaceFacts = Omit<Place, 'distanceKm'> & { category: PlaceCategory };

/** The index finds the places in a box around the circle, and the haversine formula orders them. */
const NEAREST_PLACES = `
  WITH nearest AS (
    SELECT *, 2 * ${EARTH_RADIUS_KM} * asin(sqrt(
      sin(radians(lat - $2) / 2) ^ 2
        + cos(radians(lat)) * cos(radians($2)) * sin(radians(lon - $3) / 2) ^ 2
    )) AS km
    FROM places
    WHERE category = $1
      AND lat BETWEEN $2::float - $4 AND $2::float + $4
      AND lon BETWEEN $3::float - $5 AND $3::float + $5
    ORDER BY km, id
    LIMIT $7
  )
  SELECT id, name, lat, lon, round(km * 1000) / 1000 AS "distanceKm", phone,
    opening_hours AS "openingHours"
  FROM nearest
  WHERE km <= $6
  ORDER BY km, id`;

export async function findNearestPlaces(pool: Pool, query: PlacesQuery): Promise<Place[]> {
  const close = await findInCircle(pool, {
    ...query,
    radiusKm: query.radiusKm * INNER_RADIUS_SHARE,
  });

  return close.length === query.limit ? close : findInCircle(pool, query);
}

async function findInCircle(pool: Pool, query: PlacesQuery): Promise<Place[]> {
  const { category, lat, lon, radiusKm, limit } = query;
  const latRadiusDeg = radiusKm / KM_PER_DEGREE;
  // A degree of longitude is shortest at the edge that lies nearer the pole.
  const edgeLat = Math.min(90, Math.abs(lat) + latRadiusDeg);
  const lonRadiusDeg = latRadiusDeg / Math.cos((edgeLat * Math.PI) / 180);

  const values = [category, lat, lon, latRadiusDeg, lonRadiusDeg, radiusKm, limit];
  return (await pool.query<Place>(NEAREST_PLACES, values)).rows;
}

export async function hasPlaces(pool: Pool, category?: PlaceCategory): Promise<boolean> {
  const { rowCount } = await pool.query(
    'SELECT FROM places WHERE category = coalesce($1, category) ORDER BY category, id LIMIT 1',
    [category],
  );
  return rowCount === 1;
}
