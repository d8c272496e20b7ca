export interface FileWriter {
  append: (bytes: Uint8Array) => Promise<void>;
  /** Gives the file's URI. */
  close: () => Promise<string>;
}

export interface PickedFile {
  sizeBytes: number;
  /** Gives fewer bytes at the end of the file. One read must finish before the next. */
  read: (offset: number, length: number) => Promise<Uint8Array>;
  close: () => void;
}

export interface PickedFolder {
  /** Copies a zip under a name that is free, and reads it back. If that fails, no copy stays. */
  saveCopy: (uri: string, signal: AbortSignal) => Promise<void>;
}

/** A path is relative to the documents folder and may be stored. A URI is absolute and may not. */
export interface Files {
  uriOf: (path: string) => string;
  /** Moves a temporary file into the documents folder. */
  keep: (uri: string, path: string) => Promise<void>;
  write: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Shows the system's file picker. Null if the user cancels. */
  pick: () => Promise<PickedFile | null>;
  /** Shows the system's folder picker, and gives null if the user cancels. */
  pickFolder: () => Promise<PickedFolder | null>;
  /** The paths of the files that are kept in a folder. */
  list: (folder: string) => Promise<string[]>;
  /** Does nothing where there is no such file. */
  remove: (uri: string) => Promise<void>;
  exists: (uri: string) => boolean;
  sizeOf: (uri: string) => number;
  readBytes: (uri: string) => Promise<Uint8Array>;
  readBase64: (uri: string) => Promise<string>;
  /** Rejects if there is no such file. The system may clear the cache at any time. */
  readCache: (name: string) => Promise<string>;
  writeCache: (name: string, text: string) => Promise<void>;
  /** Begins a temporary file to share, and removes the one before it. */
  startExport: (name: string) => Promise<FileWriter>;
}

export interface Sharing {
  /** Rejects when the phone has no app that shows a PDF. */
  preview: (uri: string) => Promise<void>;
  share: (uri: string, kind: 'jpeg' | 'pdf' | 'zip') => Promise<void>;
}
