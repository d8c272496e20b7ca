import type { Position } from '@turmlog/contract';

export interface Fix extends Position {
  accuracyM: number | null;
  at: string;
}

export type LocationProblem = 'denied' | 'unavailable';

export interface LocationService {
  /** Asks for the permission if need be, and gives up when no position arrives. */
  locate: (options?: { offersToSwitchOn: boolean }) => Promise<Fix | LocationProblem>;
  /** Returns the phone's last position, however old it is, without prompting the user. */
  lastKnown: () => Promise<Fix | null>;
  /** Reports positions until the returned function is called. It never prompts the user. */
  watch: (listener: (update: Fix | LocationProblem) => void) => () => void;
  /** Returns 'blocked' if the permission can now be granted only in the system's settings. */
  requestPermission: () => Promise<'answered' | 'blocked'>;
}
