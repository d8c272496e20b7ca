export interface FileWriter {
  append: (bytes: Uint8Array) => Promise<void>;
  /** Finishes the file and returns its URI. */
  close: () => Promise<string>;
}

export interface PickedFile {
  sizeBytes: number;
  /** Returns fewer bytes at the end of the file. One read must finish before the next starts. */
  read: (offset: number, length: number) => Promise<Uint8Array>;
  close: () => void;
}

export interface PickedFolder {
  /** Copies a zip under an unused name and verifies the copy. A copy that fails is deleted. */
  saveCopy: (uri: string, signal: AbortSignal) => Promise<void>;
}

/** A path is relative to the documents folder and may be stored. A URI is absolute and may not. */
export interface Files {
  uriOf: (path: string) => string;
  /** Moves a temporary file into the documents folder. */
  moveToDocuments: (uri: string, path: string) => Promise<void>;
  write: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Shows the system's file picker, and returns null if the user cancels. */
  pick: () => Promise<PickedFile | null>;
  /** Shows the system's folder picker, and returns null if the user cancels. */
  pickFolder: () => Promise<PickedFolder | null>;
  /** Returns the paths of the files in a folder. */
  list: (folder: string) => Promise<string[]>;
  /** Does nothing if the file does not exist. */
  remove: (uri: string) => Promise<void>;
  exists: (uri: string) => boolean;
  sizeOf: (uri: string) => number;
  readBytes: (uri: string) => Promise<Uint8Array>;
  readBase64: (uri: string) => Promise<string>;
  /** Rejects if there is no such file. The system may clear the cache at any time. */
  readCache: (name: string) => Promise<string>;
  writeCache: (name: string, text: string) => Promise<void>;
  /** Creates a temporary file to share, and removes the previous one. */
  startExport: (name: string) => Promise<FileWriter>;
}

export interface Sharing {
  /** Rejects when the phone has no app that shows a PDF. */
  preview: (uri: string) => Promise<void>;
  share: (uri: string, kind: 'csv' | 'jpeg' | 'pdf' | 'text' | 'zip') => Promise<void>;
}
