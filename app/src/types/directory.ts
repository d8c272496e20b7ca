import type { Position, Turbine } from '@turmlog/contract';

export type TurbineStatus = Turbine['status'];
export type StatusFilter = TurbineStatus | 'both';

export interface Filters {
  status: StatusFilter;
  /** Empty for all manufacturers. */
  manufacturers: string[];
}

export interface ManufacturerCount {
  /** Null for the turbines whose manufacturer the register does not name. */
  name: string | null;
  count: number;
}

/** A turbine with the tower ID that the user noted for it. */
export interface NotedTower {
  turbine: Turbine;
  towerId: string;
}

export interface SearchResult {
  /** The best matches, up to the cap. */
  turbines: Turbine[];
  /** The best guesses. There are some only when no turbine matches in full. */
  similar: Turbine[];
  /** There are more matches than the cap. */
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
  /** When the server last confirmed that the directory was current. */
  checkedAt: string | null;
  /** A download that has begun and not finished. */
  download: DownloadProgress | null;
}

export interface DirectorySummary {
  count: number;
  /** The latest change to any turbine. */
  updatedAt: string;
}

export interface HistoryEntry {
  query: string;
  turbineId: string;
  at: string;
}
