import { Zip, ZipPassThrough, type ZipInputFile } from 'fflate';

import { writeExport } from './writeExport';
import type { Files, FileWriter } from '../types/files';

/** fflate writes 32-bit offsets, so a larger zip would be broken. */
export const MAX_ZIP_BYTES = 4_000_000_000;

export interface ZipWriter {
  /** Adds an entry and returns its CRC-32. Computing the CRC is slow, so pass it if it is known. */
  add: (name: string, bytes: Uint8Array, crc?: number) => Promise<number>;
  end: () => Promise<void>;
}

/** Makes a temporary zip to share. If filling it fails or is cancelled, none of it stays. */
export function writeZip<Result>(
  files: Files,
  name: string,
  fill: (zip: ZipWriter) => Promise<Result>,
): Promise<{ uri: string; result: Result }> {
  return writeExport(files, name, async (file) => {
    const zip = zipInto(file);
    const result = await fill(zip);
    await zip.end();

    return result;
  });
}

/** Holds one entry in memory at a time. Entries are stored as they are, since PDFs and photos hardly shrink. */
function zipInto(file: FileWriter): ZipWriter {
  const pending: Uint8Array[] = [];
  let writtenBytes = 0;

  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pending.push(chunk);
  });

  async function writePending(): Promise<void> {
    for (const chunk of pending.splice(0)) {
      writtenBytes += chunk.length;
      if (writtenBytes > MAX_ZIP_BYTES) throw new Error('The zip is too large.');

      await file.append(chunk);
    }
  }

  return {
    async add(name, bytes, crc) {
      const entry =
        crc === undefined ? addEntry(zip, name, bytes) : addEntryWithCrc(zip, name, bytes, crc);
      await writePending();

      return entry.crc;
    },
    end() {
      zip.end();

      return writePending();
    },
  };
}

function addEntry(zip: Zip, filename: string, bytes: Uint8Array): ZipInputFile {
  const entry = new ZipPassThrough(filename);
  zip.add(entry);
  entry.push(bytes, true);

  return entry;
}

function addEntryWithCrc(zip: Zip, filename: string, bytes: Uint8Array, crc: number): ZipInputFile {
  const entry: ZipInputFile = { filename, crc, size: bytes.length, compression: 0 };
  // Adding the entry gives it the `ondata` through which the zip takes its bytes.
  zip.add(entry);
  entry.ondata?.(null, new Uint8Array(bytes), true);

  return entry;
}
