import { fileNameOf } from '../../app/src/rules/fileNames';
import type { Files } from '../../app/src/types/files';

export interface BrowserFiles extends Files {
  writeTemporary: (blob: Blob, name?: string) => string;
  nameOf: (uri: string) => string;
}

/** Files are object URLs. Saved files also go into the browser's cache, so they outlive a reload. */
export async function openBrowserFiles(): Promise<BrowserFiles> {
  const documents = await caches.open('documents');
  const files = new Map<string, File>();
  const uris = new Map<string, string>();

  function writeTemporary(blob: Blob, name = ''): string {
    const uri = URL.createObjectURL(blob);
    files.set(uri, new File([blob], name, { type: blob.type }));

    return uri;
  }

  function read(uri: string): File {
    const file = files.get(uri);
    if (!file) throw new Error(`There is no file ${uri}.`);

    return file;
  }

  async function store(path: string, content: Blob): Promise<void> {
    await documents.put(`/${path}`, new Response(content));
    uris.set(path, writeTemporary(content, path));
  }

  for (const request of await documents.keys()) {
    const path = new URL(request.url).pathname.slice(1);
    const blob = await (await documents.match(request))?.blob();
    if (blob) uris.set(path, writeTemporary(blob, path));
  }

  return {
    writeTemporary,
    nameOf: (uri) => fileNameOf(read(uri).name),
    uriOf: (path) => uris.get(path) ?? path,
    moveToDocuments: async (uri, path) => store(path, read(uri)),
    write: (path, bytes) => store(path, new Blob([bytes.slice()])),

    async pick() {
      const file = await chooseFile();
      if (!file) return null;

      return {
        sizeBytes: file.size,
        read: (offset, length) => bytesOf(file.slice(offset, offset + length)),
        close: () => undefined,
      };
    },
    // The browser's downloads stand in for the folder.
    pickFolder: () =>
      Promise.resolve({ saveCopy: (uri) => Promise.try(() => download(uri, read(uri).name)) }),
    list: (folder) => Promise.resolve([...uris.keys()].filter((path) => path.startsWith(folder))),
    async remove(uri) {
      const path = files.get(uri)?.name ?? '';
      await documents.delete(`/${path}`);
      uris.delete(path);
      files.delete(uri);
    },
    exists: (uri) => files.has(uri),
    sizeOf: (uri) => read(uri).size,
    readBytes: async (uri) => bytesOf(read(uri)),
    readBase64: async (uri) => base64Of(read(uri)),
    readCache: (name) => Promise.resolve(sessionStorage.getItem(name) ?? ''),
    writeCache: (name, text) => Promise.try(() => sessionStorage.setItem(name, text)),
    startExport(name) {
      const parts: BlobPart[] = [];

      return Promise.resolve({
        append: (bytes) => Promise.try(() => void parts.push(bytes.slice())),
        close: () => Promise.resolve(writeTemporary(new Blob(parts), name)),
      });
    },
  };
}

function download(uri: string, name: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';

  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function bytesOf(content: Blob | Response): Promise<Uint8Array> {
  return new Uint8Array(await content.arrayBuffer());
}

export async function base64Of(content: Blob | Response): Promise<string> {
  return (await bytesOf(content)).toBase64();
}
