import { strFromU8 } from 'fflate';

import type { PickedFile } from '../types/files';

// fflate's streaming reader finds the end of a stored entry by looking for the next signature, which
// a photo can contain by chance. So entries are found through the directory at the zip's end.
// The offsets are those of sections 4.3.7, 4.3.12 and 4.3.16 of the zip specification.

const END = { signature: 0x06054b50, length: 22, longestComment: 0xffff };
const DIRECTORY_ENTRY = { signature: 0x02014b50, length: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
/** Far more than the most entries with our longest names take. */
const LARGEST_DIRECTORY_BYTES = 32_000_000;

export interface ZipEntry {
  name: string;
  isCompressed: boolean;
  sizeBytes: number;
  headerOffset: number;
}

export async function startsLikeZip(file: PickedFile): Promise<boolean> {
  return file.sizeBytes >= 4 && uint32(await file.read(0, 4), 0) === LOCAL_HEADER.signature;
}

/** Null without a whole directory, as in a file that was cut off. */
export async function listZipEntries(file: PickedFile): Promise<ZipEntry[] | null> {
  const end = await readEnd(file);
  if (end === null) return null;

  const directory = await file.read(
    uint32(end, 16),
    Math.min(uint32(end, 12), LARGEST_DIRECTORY_BYTES),
  );
  const entries: ZipEntry[] = [];

  for (let rest = directory; entries.length < uint16(end, 10);) {
    if (rest.length < DIRECTORY_ENTRY.length || uint32(rest, 0) !== DIRECTORY_ENTRY.signature)
      return null;

    const nameEnd = DIRECTORY_ENTRY.length + uint16(rest, 28);
    entries.push({
      name: strFromU8(rest.subarray(DIRECTORY_ENTRY.length, nameEnd), true),
      isCompressed: uint16(rest, 10) !== 0,
      sizeBytes: uint32(rest, 20),
      headerOffset: uint32(rest, 42),
    });
    rest = rest.subarray(nameEnd + uint16(rest, 30) + uint16(rest, 32));
  }
  const isInFile = ({ headerOffset }: ZipEntry) =>
    headerOffset + LOCAL_HEADER.length <= file.sizeBytes;
  return entries.every(isInFile) ? entries : null;
}

/** The entry's bytes as they are stored. Nothing here checks them. */
export async function readZipEntry(
  file: PickedFile,
  { headerOffset, sizeBytes }: ZipEntry,
): Promise<Uint8Array> {
  const header = await file.read(headerOffset, LOCAL_HEADER.length);

  return file.read(
    headerOffset + LOCAL_HEADER.length + uint16(header, 26) + uint16(header, 28),
    sizeBytes,
  );
}

async function readEnd(file: PickedFile): Promise<Uint8Array | null> {
  const tailLength = Math.min(file.sizeBytes, END.length + END.longestComment);
  const tail = await file.read(file.sizeBytes - tailLength, tailLength);

  for (let start = tail.length - END.length; start >= 0; start--) {
    if (uint32(tail, start) === END.signature) return tail.subarray(start);
  }
  return null;
}

function uint16(bytes: Uint8Array, offset: number): number {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint16(offset, true);
}

function uint32(bytes: Uint8Array, offset: number): number {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint32(offset, true);
}
