import type { Position } from '@turmlog/contract';
import type { ComponentType } from 'react';

import type { Api } from './api';
import type { Billing } from './billing';
import type { Camera, ResizeImage } from './camera';
import type { Database, DatabaseFiles, DirectoryDatabase } from './database';
import type { DayPickerProps, Dialogs } from './dialogs';
import type { Files, Sharing } from './files';
import type { LocationService } from './location';
import type { Logger } from './logger';
import type { MapViewProps } from './mapView';
import type { Printer } from './report';
import type { Preferences } from './settings';

/** Each of these methods opens another app, and rejects if the phone has no suitable one. */
export interface Links {
  openDirections: (destination: Position) => Promise<void>;
  /** Opens the dialler with the number filled in. It does not place the call. */
  dial: (number: string) => Promise<void>;
  openWebPage: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

/** `Publisher` lists the legal pages of whoever publishes the app. */
export interface Publisher {
  legalNoticeUrl: string;
  termsUrl: string;
  privacyUrl: string;
}

/** The services are all that the app needs from outside. Each entry point builds its own. */
export interface BaseServices {
  api: Api;
  billing: Billing;
  publisher: Publisher;
  databaseFiles: DatabaseFiles;
  preferences: Preferences;
  location: LocationService;
  files: Files;
  camera: Camera;
  resizeImage: ResizeImage;
  printer: Printer;
  sharing: Sharing;
  dialogs: Dialogs;
  links: Links;
  logger: Logger;
  MapView: ComponentType<MapViewProps>;
  DayPicker: ComponentType<DayPickerProps>;
  /** Returns the function that stops listening. */
  watchConnection: (listener: (isOnline: boolean) => void) => () => void;
  /** Returns the phone's language codes, with the preferred one first. */
  phoneLanguages: () => string[];
  /** Keeps the screen on during the work, because a phone that locks itself would suspend it. */
  keepAwakeDuring: <Result>(work: () => Promise<Result>) => Promise<Result>;
  sha256: (bytes: Uint8Array) => Promise<ArrayBuffer>;
  now: () => Date;
  newId: () => string;
}

export interface Databases {
  /** This database holds what can be downloaded again. */
  directoryDb: DirectoryDatabase;
  /** This database holds the user's own work. */
  workDb: Database;
}

/** `Launcher` opens the databases, and adds them to what the entry point handed in. */
export interface Services extends BaseServices, Databases {}
