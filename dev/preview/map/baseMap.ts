import L from 'leaflet';
import { feature } from 'topojson-client';
import atlas from 'world-atlas/countries-50m.json';

const CITIES: Record<string, L.LatLngTuple> = {
  Berlin: [52.52, 13.4],
  Hamburg: [53.55, 9.99],
  München: [48.14, 11.58],
  Köln: [50.94, 6.96],
  Frankfurt: [50.11, 8.68],
  Stuttgart: [48.78, 9.18],
  Dresden: [51.05, 13.74],
};

/** Draws borders and a few cities, so that the preview needs no map tiles. */
export function createBaseMap(container: HTMLElement): L.Map {
  const map = L.map(container, {
    zoomControl: false,
    attributionControl: false,
    zoomSnap: 0,
    zoomAnimation: false,
    maxZoom: 19,
  });

  for (const country of feature(atlas, atlas.objects.countries).features) {
    const className = country.properties.name === 'Germany' ? 'country germany' : 'country';
    L.geoJSON(country, { interactive: false, style: { className } }).addTo(map);
  }

  for (const [name, position] of Object.entries(CITIES)) {
    const icon = L.divIcon({ className: 'city', html: `• ${name}` });
    L.marker(position, { icon, interactive: false, keyboard: false, pane: 'shadowPane' }).addTo(
      map,
    );
  }

  return map;
}
