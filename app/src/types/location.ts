import type { Position } from '@turmlog/contract';

export interface Fix extends Position {
  accuracyM: number | null;
  at: string;
}

export type NoFix = 'denied' | 'unavailable';

export interface LocationService {
  /** Asks for the permission if need be, and gives up when no position arrives. */
  locate: (options?: { offersToSwitchOn: boolean }) => Promise<Fix | NoFix>;
  /** What the phone already knows, however old. It asks for nothing. */
  lastKnown: () => Promise<Fix | null>;
  /** Reports positions until the returned function is called. It asks for nothing. */
  watch: (listener: (report: Fix | NoFix) => void) => () => void;
  /** 'blocked' means that only the system's settings can allow it now. */
  askPermission: () => Promise<'answered' | 'blocked'>;
}
