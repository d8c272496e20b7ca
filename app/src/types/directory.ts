import type { Position, Turbine } from '@turmlog/contract';

export type TurbineStatus = Turbine['status'];
export type StatusFilter = TurbineStatus | 'both';

export interface Filters {
  status: StatusFilter;
  /** An empty list means all manufacturers. */
  manufacturers: string[];
}

export interface ManufacturerCount {
  /** The name is null for the turbines whose manufacturer the register does not give. */
  name: string | null;
  count: number;
}

/** `NotedTower` pairs a turbine with the tower ID that the user noted for it. */
export interface NotedTower {
  turbine: Turbine;
  towerId: string;
}

export interface SearchResult {
  /** `turbines` holds the best matches, up to `MAX_SEARCH_RESULTS`. */
  turbines: Turbine[];
  /** Similar turbines are listed only when no turbine matches in full. */
  similar: Turbine[];
  /** The search found more matches than it lists. */
  capped: boolean;
  hiddenByFilters: number;
  /** Where the text was coordinates, the turbines are those nearest to this position. */
  typedPosition: Position | null;
}

export interface DownloadProgress {
  loaded: number;
  total: number;
}

export interface DirectoryState {
  /** A first download has finished, so the app can work offline. */
  usable: boolean;
  /** The server last confirmed at this time that the directory was current. */
  checkedAt: string | null;
  /** `download` is the progress of an unfinished download, or null if there is none. */
  download: DownloadProgress | null;
}

export interface DirectorySummary {
  count: number;
  /** `updatedAt` is the time of the latest change to any turbine. */
  updatedAt: string;
}

export interface HistoryEntry {
  query: string;
  turbineId: string;
  at: string;
}
