import { strFromU8 } from 'fflate';

import { uint32 } from './littleEndian';
import { HEADER, MAX_DIRECTORY_BYTES, type ZipEntry } from './zipReader';
import type { PickedFile } from '../types/files';

const DESCRIPTOR = { signature: 0x08074b50, length: 16, sizeAt: 8 };
const MAX_HEADER_BYTES = 1000;

/**
 * Lists the entries of a zip from `writeZip` without its directory. Each entry there is a header, a
 * name, the stored bytes and a descriptor with their size, so the walk goes from the last to the first.
 */
export async function salvageZipEntries(file: PickedFile): Promise<ZipEntry[]> {
  const entries: ZipEntry[] = [];

  let descriptorAt = await findBefore(
    file,
    DESCRIPTOR.signature,
    file.sizeBytes,
    MAX_DIRECTORY_BYTES,
  );
  while (descriptorAt > 0) {
    const sizeBytes = uint32(await file.read(descriptorAt, DESCRIPTOR.length), DESCRIPTOR.sizeAt);
    const bytesAt = descriptorAt - sizeBytes;
    const headerOffset = await findBefore(file, HEADER.signature, bytesAt, MAX_HEADER_BYTES);
    const nameAt = headerOffset + HEADER.length;
    const name = strFromU8(await file.read(nameAt, bytesAt - nameAt), true);

    entries.push({ name, isCompressed: false, sizeBytes, packedBytes: sizeBytes, headerOffset });
    descriptorAt = headerOffset - DESCRIPTOR.length;
  }

  return entries;
}

/**
 * Returns the offset of the last `signature` in the `maxBytes` before `end`, and rejects if there
 * is none.
 */
async function findBefore(
  file: PickedFile,
  signature: number,
  end: number,
  maxBytes: number,
): Promise<number> {
  const start = Math.max(0, end - maxBytes);
  const bytes = await file.read(start, Math.max(0, end - start));

  for (let at = bytes.length - 4; at >= 0; at--) {
    if (uint32(bytes, at) === signature) return start + at;
  }
  throw new Error('The zip’s entries are damaged.');
}
