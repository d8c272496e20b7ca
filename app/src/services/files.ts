import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { pickFolder } from './pickFolder';
import type { Files } from '../types/files';

/* eslint-disable @typescript-eslint/require-await -- Some calls of expo-file-system throw at once, and our callers expect a rejection. */

export const files: Files = {
  uriOf: (path) => new File(Paths.document, path).uri,

  async moveToDocuments(uri, path) {
    const destination = new File(Paths.document, path);

    destination.parentDirectory.create({ idempotent: true });
    // An existing file at this path is left over from a failed write and has no database row.
    await new File(uri).move(destination, { overwrite: true });
  },

  async write(path, bytes) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });

    await file.write(bytes);
  },

  // Any type may be picked, because mail and cloud apps give a zip many different ones.
  async pick() {
    // The document picker is used because `File.pickFileAsync` would report a failure as a cancel.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    if (!assets?.[0]) return null;

    const file = new File(assets[0].uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      sizeBytes: handle.size ?? 0,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close() {
        handle.close();
        // iOS hands over a copy. On Android it is the user's own file.
        if (Platform.OS === 'ios' && file.exists) file.delete();
      },
    };
  },

  pickFolder,

  async list(folder) {
    const directory = new Directory(Paths.document, folder);

    // `directory.list()` would block the app while it makes a native object for each photo.
    const names = directory.exists ? await readDirectoryAsync(directory.uri) : [];

    return names.map((name) => `${folder}/${name}`);
  },

  async remove(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  exists: (uri) => new File(uri).exists,
  sizeOf: (uri) => new File(uri).size,
  readBytes: (uri) => new File(uri).bytes(),
  readBase64: (uri) => new File(uri).base64(),

  readCache: async (name) => new File(Paths.cache, name).text(),
  writeCache: async (name, text) => new File(Paths.cache, name).write(text),

  // An export outlives its share sheet, because on Android the other app reads it afterwards.
  async startExport(name) {
    const directory = new Directory(Paths.cache, 'export');
    if (directory.exists) directory.delete();
    directory.create();

    const file = new File(directory, name);
    file.create();
    const handle = file.open();

    return {
      append: (bytes) => handle.writeBytes(bytes),
      async close() {
        handle.close();

        return file.uri;
      },
    };
  },
};
