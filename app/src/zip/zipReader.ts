import { inflateSync, strFromU8 } from 'fflate';

import { uint16, uint32, uint64 } from './littleEndian';
import type { PickedFile } from '../types/files';

// This module finds the entries and fflate inflates them. docs/backup.md says why no library does both.
// The offsets are those of sections 4.3.7 to 4.3.16 and 4.5.3 of the zip specification.

export const HEADER = { signature: 0x04034b50, length: 30, nameLengthAt: 26, extraLengthAt: 28 };
const ENTRY = {
  signature: 0x02014b50,
  length: 46,
  methodAt: 10,
  packedSizeAt: 20,
  sizeAt: 24,
  nameLengthAt: 28,
  extraLengthAt: 30,
  commentLengthAt: 32,
  offsetAt: 42,
};
const END = { signature: 0x06054b50, length: 22, sizeAt: 12, offsetAt: 16 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20, offsetAt: 8 };
const ZIP64_END = { length: 56, sizeAt: 40, offsetAt: 48 };
const ZIP64_FIELD_ID = 1;
const SEE_ZIP64_FIELD = 0xffffffff;

const MAX_COMMENT_BYTES = 0xffff;
export const MAX_DIRECTORY_BYTES = 32_000_000;

export interface ZipEntry {
  name: string;
  isCompressed: boolean;
  sizeBytes: number;
  packedBytes: number;
  headerOffset: number;
}

export async function startsLikeZip(file: PickedFile): Promise<boolean> {
  return file.sizeBytes >= 4 && uint32(await file.read(0, 4), 0) === HEADER.signature;
}

/** Rejects if the directory at the zip's end is not whole, as in a file that was cut off. */
export async function listZipEntries(file: PickedFile): Promise<ZipEntry[]> {
  const entries: ZipEntry[] = [];

  let rest = await readDirectory(file);
  while (rest.length > 0) {
    if (uint32(rest, 0) !== ENTRY.signature) throw new Error('The zip’s directory is damaged.');

    const nameEnd = ENTRY.length + uint16(rest, ENTRY.nameLengthAt);
    const extraEnd = nameEnd + uint16(rest, ENTRY.extraLengthAt);
    entries.push({
      // Some Windows tools separate folders with a backslash.
      name: strFromU8(rest.subarray(ENTRY.length, nameEnd), true).replaceAll('\\', '/'),
      isCompressed: uint16(rest, ENTRY.methodAt) !== 0,
      ...sizesAndOffset(rest, rest.subarray(nameEnd, extraEnd)),
    });
    rest = rest.subarray(extraEnd + uint16(rest, ENTRY.commentLengthAt));
  }

  return entries;
}

/** Returns the entry's unpacked bytes. The caller has to verify them. */
export async function readZipEntry(file: PickedFile, entry: ZipEntry): Promise<Uint8Array> {
  const header = await file.read(entry.headerOffset, HEADER.length);
  const headerLength =
    HEADER.length + uint16(header, HEADER.nameLengthAt) + uint16(header, HEADER.extraLengthAt);
  const packed = await file.read(entry.headerOffset + headerLength, entry.packedBytes);

  return entry.isCompressed
    ? inflateSync(packed, { out: new Uint8Array(entry.sizeBytes) })
    : packed;
}

async function readDirectory(file: PickedFile): Promise<Uint8Array> {
  const { offset, size } = await findDirectory(file);
  if (size > MAX_DIRECTORY_BYTES || offset + size > file.sizeBytes)
    throw new Error('The zip’s directory is damaged.');

  return file.read(offset, size);
}

async function findDirectory(file: PickedFile): Promise<{ offset: number; size: number }> {
  const tailLength = Math.min(
    file.sizeBytes,
    ZIP64_LOCATOR.length + END.length + MAX_COMMENT_BYTES,
  );
  const tail = await file.read(file.sizeBytes - tailLength, tailLength);

  for (let endAt = tail.length - END.length; endAt >= ZIP64_LOCATOR.length; endAt--) {
    if (uint32(tail, endAt) !== END.signature) continue;

    const locator = tail.subarray(endAt - ZIP64_LOCATOR.length);
    if (uint32(locator, 0) !== ZIP64_LOCATOR.signature)
      return { offset: uint32(tail, endAt + END.offsetAt), size: uint32(tail, endAt + END.sizeAt) };

    const end = await file.read(uint64(locator, ZIP64_LOCATOR.offsetAt), ZIP64_END.length);
    return { offset: uint64(end, ZIP64_END.offsetAt), size: uint64(end, ZIP64_END.sizeAt) };
  }
  throw new Error('The zip has no directory.');
}

/** A tool that zips as a stream may use Zip64 for small files too. Its field lists the numbers in this order. */
function sizesAndOffset(entry: Uint8Array, extraFields: Uint8Array) {
  const wide = readZip64Numbers(extraFields);
  const size = uint32(entry, ENTRY.sizeAt);
  const packedSize = uint32(entry, ENTRY.packedSizeAt);
  const offset = uint32(entry, ENTRY.offsetAt);

  const sizeBytes = size === SEE_ZIP64_FIELD ? wide.shift() : size;
  const packedBytes = packedSize === SEE_ZIP64_FIELD ? wide.shift() : packedSize;
  const headerOffset = offset === SEE_ZIP64_FIELD ? wide.shift() : offset;
  if (sizeBytes === undefined || packedBytes === undefined || headerOffset === undefined)
    throw new Error('An entry lacks its Zip64 numbers.');

  return { sizeBytes, packedBytes, headerOffset };
}

/** Each extra field starts with two bytes for its id and two for its length. */
function readZip64Numbers(extraFields: Uint8Array): number[] {
  let rest = extraFields;
  while (rest.length >= 4) {
    const field = rest.subarray(4, 4 + uint16(rest, 2));
    if (uint16(rest, 0) === ZIP64_FIELD_ID)
      return Array.from({ length: Math.floor(field.length / 8) }, (_, index) =>
        uint64(field, 8 * index),
      );

    rest = rest.subarray(4 + field.length);
  }

  return [];
}
