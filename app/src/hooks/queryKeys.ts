import type { Filters, StatusFilter } from '../types/directory';
import type { Bounds, Viewport } from '../types/map';

/** All that reads the turbines begins with this, so that a sync can refresh it at once. */
const directory = ['directory'];

export const queryKeys = {
  directory,
  directoryState: [...directory, 'state'],
  directorySummary: [...directory, 'summary'],
  favorites: [...directory, 'favorites'],
  history: [...directory, 'history'],
  turbine: (id: string): unknown[] => [...directory, 'turbine', id],
  turbineSearch: (term: string, filters: Filters): unknown[] => [
    ...directory,
    'search',
    term,
    filters,
  ],
  turbinesWithin: (bounds: Bounds, filters: Filters): unknown[] => [
    ...directory,
    'within',
    bounds,
    filters,
  ],
  markers: (viewport: Viewport | null, filters: Filters): unknown[] => [
    ...directory,
    'markers',
    viewport,
    filters,
  ],
  manufacturers: (status: StatusFilter): unknown[] => [...directory, 'manufacturers', status],

  directorySync: ['directorySync'],
  entitlement: ['entitlement'],
  offer: ['offer'],
  weatherAhead: (turbineIds: string[] | null): unknown[] => ['weatherAhead', turbineIds],
  savedWeather: (turbineId: string): unknown[] => ['savedWeather', turbineId],
  weatherDownload: (turbineId: string): unknown[] => ['weatherDownload', turbineId],
};
