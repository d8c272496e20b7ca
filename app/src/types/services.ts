import type { ComponentType } from 'react';

import type { Api } from './api';
import type { Billing } from './billing';
import type { Database } from './database';
import type { LocationService } from './location';
import type { Position } from './map';
import type { MapViewProps } from './mapView';
import type { Preferences } from './settings';

/** Hand-offs to other apps. Each rejects when the phone has no app for it. */
export interface Links {
  openDirections: (destination: Position) => Promise<void>;
  openWebPage: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

/** The legal pages of whoever publishes the app. */
export interface Publisher {
  termsUrl: string;
  privacyUrl: string;
}

/** All that the app needs from outside. Each entry point builds its own. */
export interface Services {
  api: Api;
  billing: Billing;
  publisher: Publisher;
  /** What can be downloaded again. */
  directoryDb: Database;
  /** What the user made. */
  workDb: Database;
  preferences: Preferences;
  location: LocationService;
  links: Links;
  MapView: ComponentType<MapViewProps>;
  /** Returns the function that stops listening. */
  watchConnection: (listener: (isOnline: boolean) => void) => () => void;
  /** Language codes, the user's favorite first. */
  phoneLanguages: () => string[];
  now: () => Date;
}
