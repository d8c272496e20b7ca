import type { ComponentType } from 'react';

import type { Api } from './api';
import type { Database } from './database';
import type { LocationService } from './location';
import type { Position } from './map';
import type { MapViewProps } from './mapView';

/** Hand-offs to other apps. Each rejects when the phone has no app for it. */
export interface Links {
  openDirections: (destination: Position) => Promise<void>;
  openWebPage: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

/** All that the app needs from outside. Each entry point builds its own. */
export interface Services {
  api: Api;
  /** What can be downloaded again. */
  directoryDb: Database;
  /** What the user made. */
  workDb: Database;
  location: LocationService;
  links: Links;
  MapView: ComponentType<MapViewProps>;
  /** Returns the function that stops listening. */
  watchConnection: (listener: (isOnline: boolean) => void) => () => void;
  /** Language codes, the user's favorite first. */
  phoneLanguages: () => string[];
  now: () => Date;
}
