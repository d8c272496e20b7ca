import { strFromU8 } from 'fflate';

import type { PickedFile } from '../types/files';

// fflate's streaming reader finds the end of a stored entry by looking for the next signature, which
// a photo can contain by chance. So entries are found through the directory at the zip's end.
// The offsets are those of sections 4.3.7, 4.3.12 and 4.3.16 of the zip specification.

const END = {
  signature: 0x06054b50,
  length: 22,
  longestComment: 0xffff,
  countAt: 10,
  sizeAt: 12,
  offsetAt: 16,
};
const ENTRY = {
  signature: 0x02014b50,
  length: 46,
  methodAt: 10,
  sizeAt: 20,
  nameLengthAt: 28,
  extraLengthAt: 30,
  commentLengthAt: 32,
  offsetAt: 42,
};
const HEADER = { signature: 0x04034b50, length: 30, nameLengthAt: 26, extraLengthAt: 28 };
/** Far more than the most entries with our longest names take. */
const LARGEST_DIRECTORY_BYTES = 32_000_000;

export interface ZipEntry {
  name: string;
  isCompressed: boolean;
  sizeBytes: number;
  headerOffset: number;
}

export async function startsLikeZip(file: PickedFile): Promise<boolean> {
  return file.sizeBytes >= 4 && uint32(await file.read(0, 4), 0) === HEADER.signature;
}

/** Null without a whole directory, as in a file that was cut off. */
export async function listZipEntries(file: PickedFile): Promise<ZipEntry[] | null> {
  const end = await readEnd(file);
  if (end === null) return null;

  const directory = await file.read(
    uint32(end, END.offsetAt),
    Math.min(uint32(end, END.sizeAt), LARGEST_DIRECTORY_BYTES),
  );
  const entries: ZipEntry[] = [];

  for (let rest = directory; entries.length < uint16(end, END.countAt);) {
    if (rest.length < ENTRY.length || uint32(rest, 0) !== ENTRY.signature) return null;

    const nameEnd = ENTRY.length + uint16(rest, ENTRY.nameLengthAt);
    entries.push({
      name: strFromU8(rest.subarray(ENTRY.length, nameEnd), true),
      isCompressed: uint16(rest, ENTRY.methodAt) !== 0,
      sizeBytes: uint32(rest, ENTRY.sizeAt),
      headerOffset: uint32(rest, ENTRY.offsetAt),
    });
    rest = rest.subarray(
      nameEnd + uint16(rest, ENTRY.extraLengthAt) + uint16(rest, ENTRY.commentLengthAt),
    );
  }
  const isInFile = ({ headerOffset }: ZipEntry) => headerOffset + HEADER.length <= file.sizeBytes;
  return entries.every(isInFile) ? entries : null;
}

/** The entry's bytes as they are stored. Nothing here checks them. */
export async function readZipEntry(
  file: PickedFile,
  { headerOffset, sizeBytes }: ZipEntry,
): Promise<Uint8Array> {
  const header = await file.read(headerOffset, HEADER.length);

  return file.read(
    headerOffset +
      HEADER.length +
      uint16(header, HEADER.nameLengthAt) +
      uint16(header, HEADER.extraLengthAt),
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
