import type { Position } from '@turmlog/contract';

export interface Fix extends Position {
  accuracyM: number | null;
  at: string;
}

export type NoFix = 'denied' | 'unavailable';

export interface LocationService {
  /** Asks for the permission if need be, and gives up when no position arrives. */
  locate: (options?: { offersToSwitchOn: boolean }) => Promise<Fix | NoFix>;
}
