import type { PlaceCategory, Position } from '@turmlog/contract';

import type { NearestOptions } from '../../storage/directory/nearest';
import type { Filters, NotedTower, StatusFilter } from '../../types/directory';
import type { JobFilter } from '../../types/job';
import type { Bounds, Viewport } from '../../types/map';

/** The key of every query that reads turbines begins with this, so that a sync can invalidate them all. */
const directory = ['directory'];

/** The key of every query that reads jobs begins with this. */
const jobs = ['jobs'];

/** A key is an optional group, a fixed name, and then its arguments. The error log omits the arguments. */
export const queryKeys = {
  directory,
  directoryState: [...directory, 'state'],
  directorySummary: [...directory, 'summary'],
  favorites: [...directory, 'favorites'],
  history: [...directory, 'history'],
  turbine: (id: string | undefined): unknown[] => [...directory, 'turbine', id],
  knownTurbine: (id: string): unknown[] => [...directory, 'knownTurbine', id],
  farmTurbines: (id: string): unknown[] => [...directory, 'farm', id],
  turbineSearch: (
    term: string,
    filters: Filters,
    near: Position | null,
    notedTowers: NotedTower[],
  ): unknown[] => [...directory, 'search', term, filters, near, notedTowers],
  nearestTurbines: (position: Position | null, reach: NearestOptions): unknown[] => [
    ...directory,
    'nearest',
    position?.lat,
    position?.lon,
    reach,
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
  cachedWeather: (turbineId: string): unknown[] => [...directory, 'weather', turbineId],
  manufacturers: (status: StatusFilter): unknown[] => [...directory, 'manufacturers', status],

  jobs,
  jobList: (filter: JobFilter, limit: number): unknown[] => [...jobs, 'list', filter, limit],
  jobSummaries: (ids: string[]): unknown[] => [...jobs, 'summaries', ids],
  turbineJobs: (turbineId: string): unknown[] => [...jobs, 'ofTurbine', turbineId],
  findingList: (today: string, limit: number, turbineId?: string): unknown[] => [
    ...jobs,
    'findingList',
    today,
    limit,
    turbineId,
  ],
  weekEntries: (monday: string): unknown[] => [...jobs, 'weekEntries', monday],
  strayFiles: ['strayFiles'],
  lastJob: [...jobs, 'last'],
  lastCustomer: (turbineIds: string[]): unknown[] => [...jobs, 'lastCustomer', turbineIds],
  openJobTurbines: [...jobs, 'openTurbines'],
  job: (id: string): unknown[] => [...jobs, 'job', id],
  /** This key lies under the job's own, so that saving the notes invalidates it too. */
  signedJob: (id: string): unknown[] => [...jobs, 'job', id, 'signed'],
  photos: (jobId: string): unknown[] => [...jobs, 'photos', jobId],
  pendingPhotos: (jobId: string): unknown[] => [...jobs, 'pendingPhotos', jobId],
  jobFindings: (jobId: string): unknown[] => [...jobs, 'findings', jobId],
  findingsOnlyIn: (jobId: string): unknown[] => [...jobs, 'findingsOnlyIn', jobId],
  openFindings: (turbineId: string): unknown[] => [...jobs, 'openFindings', turbineId],
  serviceSheet: (jobId: string): unknown[] => [...jobs, 'serviceSheet', jobId],
  lmras: (jobId: string): unknown[] => [...jobs, 'lmras', jobId],
  earlierJoints: (jobId: string): unknown[] => [...jobs, 'earlierJoints', jobId],
  recentLmras: (turbineId: string): unknown[] => [...jobs, 'recentLmras', turbineId],
  ownCrew: (jobId: string): unknown[] => [...jobs, 'ownCrew', jobId],
  crews: (jobId: string): unknown[] => [...jobs, 'crews', jobId],
  timesAround: (day: string): unknown[] => [...jobs, 'timesAround', day],
  lmraDraft: (jobId: string): unknown[] => [...jobs, 'lmraDraft', jobId],
  reports: (jobId: string): unknown[] => [...jobs, 'reports', jobId],

  savedLmraDraft: (jobId: string): unknown[] => ['savedLmraDraft', jobId],
  earlierParts: (partId: string): unknown[] => ['earlierParts', partId],
  logo: ['logo'],
  lastBackup: ['lastBackup'],
  isBackupDue: (lastBackupAt?: string | null): unknown[] => ['isBackupDue', lastBackupAt],
  restoredParts: ['restoredParts'],
  siteNotes: [...directory, 'siteNotes'],
  wrenches: ['wrenches'],

  setAsideWork: ['setAsideWork'],
  turbinesInWork: ['turbinesInWork'],
  entitlement: ['entitlement'],
  offer: ['offer'],
  weatherDownload: (turbineId: string): unknown[] => ['weatherDownload', turbineId],
  cachedResponse: (key: string): unknown[] => ['cachedResponse', key],
  responseDownload: (key: string): unknown[] => ['responseDownload', key],
  places: (position: Position, category: PlaceCategory): unknown[] => [
    'places',
    position,
    category,
  ],
};

/** These keys are shared by several hooks. Any other mutation names its key itself. */
export const mutationKeys = {
  /** Starting an export file removes the one before it, so only one is written at a time. */
  exportFile: ['exportFile'],
  addPhotos: ['addPhotos'],
  syncDirectory: ['syncDirectory'],
};
