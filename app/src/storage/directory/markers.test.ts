import { findMarkers } from './markers';
import { aDirectoryOf } from '../../../tests/fixtures/directory';
import { aTurbine, PLANNED_VESTAS, someTurbines } from '../../../tests/fixtures/turbine';
import { NO_FILTERS } from '../../rules/filters';
import { MAX_MARKER_PT } from '../../rules/map/markerSize';
import { toPoint, unitsPerPt, zoomOf } from '../../rules/map/mercator';
import { GERMANY } from '../../rules/map/viewport';
import type { MapMarker, Viewport } from '../../types/map';

const PHONE: Viewport = { bounds: GERMANY, width: 390, height: 750 };

/** Returns the markers for a directory with a turbine about every 15 km across the country. */
async function markersOfFullCountry(viewport: Viewport): Promise<MapMarker[]> {
  const turbines = someTurbines(2000).map((turbine, index) => ({
    ...turbine,
    lat: 48 + (index % 50) * 0.13,
    lon: 6.5 + Math.floor(index / 50) * 0.2,
  }));

  return findMarkers(await aDirectoryOf(turbines), viewport, NO_FILTERS);
}

test('the markers count every turbine once', async () => {
  const markers = await markersOfFullCountry(PHONE);

  const counts = markers.map((marker) => (marker.kind === 'cluster' ? marker.count : 1));
  expect(counts.reduce((sum, count) => sum + count)).toBe(2000);
});

test('no two markers overlap', async () => {
  const points = (await markersOfFullCountry(PHONE)).map(toPoint);

  const gaps = points.flatMap((a, index) =>
    points.slice(index + 1).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
  );
  expect(Math.min(...gaps) / unitsPerPt(zoomOf(PHONE))).toBeGreaterThan(MAX_MARKER_PT);
});

test('a tablet gets at most 100 markers', async () => {
  const markers = await markersOfFullCountry({ bounds: GERMANY, width: 1024, height: 1366 });

  expect(markers.length).toBeLessThanOrEqual(100);
});

test('a pan leaves the markers as they are', async () => {
  const bounds = { ...GERMANY, west: GERMANY.west + 0.4, east: GERMANY.east + 0.4 };

  expect(await markersOfFullCountry({ ...PHONE, bounds })).toEqual(
    await markersOfFullCountry(PHONE),
  );
});

test('a cluster knows how many of its turbines are planned', async () => {
  const db = await aDirectoryOf([aTurbine(), { ...PLANNED_VESTAS, lat: 53.92, lon: 9.12 }]);

  expect(await findMarkers(db, PHONE, NO_FILTERS)).toMatchObject([{ count: 2, plannedCount: 1 }]);
});

test('a map without a size has no markers', async () => {
  expect(await markersOfFullCountry({ bounds: GERMANY, width: 0, height: 0 })).toEqual([]);
});
