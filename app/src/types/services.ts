import type { Position } from '@turmlog/contract';
import type { ComponentType } from 'react';

import type { Api } from './api';
import type { Billing } from './billing';
import type { Camera, ShrinkPicture } from './camera';
import type { Database, DatabaseFiles, DirectoryDatabase } from './database';
import type { DayPickerProps, Dialogs } from './dialogs';
import type { Files, Sharing } from './files';
import type { LocationService } from './location';
import type { MapViewProps } from './mapView';
import type { Printer } from './report';
import type { Preferences } from './settings';

/** Hand-offs to other apps. Each rejects when the phone has no app for it. */
export interface Links {
  openDirections: (destination: Position) => Promise<void>;
  /** Opens the dialler with the number filled in. It does not place the call. */
  dial: (number: string) => Promise<void>;
  openWebPage: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

/** The legal pages of whoever publishes the app. */
export interface Publisher {
  legalNoticeUrl: string;
  termsUrl: string;
  privacyUrl: string;
}

/** All that the app needs from outside. Each entry point builds its own. */
export interface BaseServices {
  api: Api;
  billing: Billing;
  publisher: Publisher;
  databaseFiles: DatabaseFiles;
  preferences: Preferences;
  location: LocationService;
  files: Files;
  camera: Camera;
  shrinkPicture: ShrinkPicture;
  printer: Printer;
  sharing: Sharing;
  dialogs: Dialogs;
  links: Links;
  MapView: ComponentType<MapViewProps>;
  DayPicker: ComponentType<DayPickerProps>;
  /** Returns the function that stops listening. */
  watchConnection: (listener: (isOnline: boolean) => void) => () => void;
  /** Language codes, the user's favorite first. */
  phoneLanguages: () => string[];
  /** A phone that locks itself would suspend long work. */
  keepAwakeDuring: <Result>(work: () => Promise<Result>) => Promise<Result>;
  sha256: (bytes: Uint8Array) => Promise<ArrayBuffer>;
  now: () => Date;
  newId: () => string;
}

export interface Databases {
  /** What can be downloaded again. */
  directoryDb: DirectoryDatabase;
  /** What the user made. */
  workDb: Database;
}

/** `Launcher` opens the databases, and adds them to what the entry point handed in. */
export interface Services extends BaseServices, Databases {}
