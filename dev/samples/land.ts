import { readFileSync } from 'node:fs';

import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

type Atlas = Topology<{ countries: GeometryCollection<{ name: string }> }>;

const ATLAS_FILE = new URL(import.meta.resolve('world-atlas/countries-50m.json'));

// eslint-disable-next-line @typescript-eslint/no-unsafe-assignment -- The atlas ships no types.
const atlas: Atlas = JSON.parse(readFileSync(ATLAS_FILE, 'utf8'));
const germany = feature(atlas, atlas.objects.countries).features.find(
  (country) => country.properties.name === 'Germany',
)?.geometry;

export function isOnGermanLand({ lat, lon }: { lat: number; lon: number }): boolean {
  return germany?.type === 'MultiPolygon' && booleanPointInPolygon([lon, lat], germany);
}
