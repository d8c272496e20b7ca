import { Directory, File, FileMode } from 'expo-file-system';
import { z } from 'zod';

import type { PickedFolder } from '../types/files';

const CHUNK_BYTES = 4_000_000;

/** The picker rejects when it is closed, with the first code on Android and the second on iOS. */
const cancelSchema = z.object({
  code: z.enum(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']),
});

export async function pickFolder(): Promise<PickedFolder | null> {
  try {
    const folder = await Directory.pickDirectoryAsync();

    return { saveCopy: (uri, signal) => saveCopy(new File(uri), folder, signal) };
  } catch (error) {
    if (cancelSchema.safeParse(error).success) return null;
    throw error;
  }
}

async function saveCopy(zip: File, folder: Directory, signal: AbortSignal): Promise<void> {
  const copy = folder.createFile(freeName(zip, folder), 'application/zip');

  try {
    await copyBytes(zip, copy, signal);
    if ((await copy.digest('SHA-256')) !== (await zip.digest('SHA-256')))
      throw new Error('The copy differs from the original.');
  } catch (error) {
    copy.delete();
    throw error;
  }
}

function freeName(file: File, folder: Directory): string {
  const takenNames = new Set(folder.list().map(({ name }) => name));
  const stem = file.name.slice(0, -file.extension.length);

  let name = file.name;
  for (let number = 2; takenNames.has(name); number++) name = `${stem}_${number}${file.extension}`;

  return name;
}

/**
 * Copies in chunks, because on Android `File.copy` deletes an existing target first and cannot name
 * a new one.
 */
async function copyBytes(from: File, to: File, signal: AbortSignal): Promise<void> {
  const reader = from.open(FileMode.ReadOnly);
  const writer = to.open(FileMode.WriteOnly);

  try {
    for (let bytesLeft = from.size; bytesLeft > 0; bytesLeft -= CHUNK_BYTES) {
      signal.throwIfAborted();
      await writer.writeBytes(await reader.readBytes(Math.min(bytesLeft, CHUNK_BYTES)));
    }
  } finally {
    reader.close();
    writer.close();
  }
}
