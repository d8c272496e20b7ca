import type { Files, FileWriter, PickedFile, PickedFolder } from '../../app/src/types/files';

const CACHE = 'file:///cache/';

export function asPickedFile(bytes: Uint8Array): PickedFile {
  return {
    sizeBytes: bytes.length,
    read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
    close: () => undefined,
  };
}

/** This stand-in holds a phone's files in memory. */
export class MemoryFiles implements Files {
  /** Nothing new can be written. */
  isFull = false;
  /** The user chooses a file with this content in the file picker. */
  toPick: Uint8Array | null = null;
  /** The user chooses this folder in the folder picker. It holds the copies that were saved to it. */
  folder: Buffer[] | null = [];
  readonly cache = new Map<string, string>();
  private documents = 'file:///documents/';
  private contents = new Map<string, Buffer>();
  private temporaryCount = 0;

  /** Lists the path of every file in the documents folder. */
  get savedPaths(): string[] {
    return this.within(this.documents);
  }

  get temporary(): string[] {
    return this.within(CACHE);
  }

  writeTemporary(content: string | Uint8Array): string {
    return this.store(`${CACHE}${++this.temporaryCount}`, Buffer.from(content));
  }

  read(uri: string): Buffer {
    const content = this.contents.get(uri);
    if (content === undefined) throw new Error(`There is no file ${uri}.`);

    return content;
  }

  /** Moves the documents folder and drops the temporary files, as an update on iOS does. */
  moveDocuments(): void {
    const saved = this.savedPaths.map((path) => [path, this.read(this.uriOf(path))] as const);

    this.documents = 'file:///moved-documents/';
    this.contents = new Map(saved.map(([path, content]) => [this.uriOf(path), content]));
  }

  uriOf = (path: string): string => this.documents + path;

  moveToDocuments = (uri: string, path: string): Promise<void> =>
    Promise.try(() => {
      this.contents.set(this.uriOf(path), this.read(uri));
      this.contents.delete(uri);
    });

  write = (path: string, bytes: Uint8Array): Promise<void> =>
    Promise.try(() => void this.store(this.uriOf(path), Buffer.from(bytes)));

  pick = (): Promise<PickedFile | null> =>
    Promise.resolve(this.toPick && asPickedFile(this.toPick));

  pickFolder = (): Promise<PickedFolder | null> => {
    const { folder } = this;

    return Promise.resolve(
      folder && { saveCopy: (uri) => Promise.try(() => void folder.push(this.read(uri))) },
    );
  };

  list = (folder: string): Promise<string[]> =>
    Promise.resolve(this.savedPaths.filter((path) => path.startsWith(`${folder}/`)));

  remove = (uri: string): Promise<void> => Promise.try(() => void this.contents.delete(uri));

  exists = (uri: string): boolean => this.contents.has(uri);

  sizeOf = (uri: string): number => this.read(uri).length;

  readBytes = (uri: string): Promise<Uint8Array> => Promise.try(() => this.read(uri));

  readBase64 = (uri: string): Promise<string> =>
    Promise.try(() => this.read(uri).toString('base64'));

  readCache = (name: string): Promise<string> =>
    Promise.try(() => {
      const text = this.cache.get(name);
      if (text === undefined) throw new Error(`There is no file ${name}.`);

      return text;
    });

  writeCache = (name: string, text: string): Promise<void> =>
    Promise.try(() => void this.cache.set(name, text));

  startExport = (name: string): Promise<FileWriter> =>
    Promise.try(() => {
      const uri = this.store(CACHE + name, Buffer.alloc(0));

      return {
        append: (bytes) =>
          Promise.try(() => void this.store(uri, Buffer.concat([this.read(uri), bytes]))),
        close: () => Promise.resolve(uri),
      };
    });

  private store(uri: string, content: Buffer): string {
    if (this.isFull) throw new Error('No space left on device');
    this.contents.set(uri, content);

    return uri;
  }

  private within(folder: string): string[] {
    return [...this.contents.keys()]
      .filter((uri) => uri.startsWith(folder))
      .map((uri) => uri.slice(folder.length));
  }
}
