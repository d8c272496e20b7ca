import { crc32 } from 'node:zlib';

import { fromRandomAccessReaderPromise, openPromise, type Entry, type ZipFile } from 'yauzl';

import { describeError } from '../describeError.ts';
import { parseRecords, type XmlRecord } from './parseRecords.ts';
import { RemoteFile } from './RemoteFile.ts';

const ZIP_OPTIONS = { lazyEntries: true, autoClose: false };

export interface RegisterExport {
  readTable: (
    table: string,
    recordName: string,
    onProgress?: (share: number) => void,
  ) => AsyncGenerator<XmlRecord>;
  close: () => void;
}

export function isWebAddress(source: string): boolean {
  return /^https?:\/\//i.test(source);
}

/** Opens the zip at a path or an address. A table is read only when `readTable` is called for it. */
export async function openExport(source: string): Promise<RegisterExport> {
  const { zip, entries } = await openZip(source);

  return {
    async *readTable(table, recordName, onProgress) {
      // The register splits a large table into Table_1.xml, Table_2.xml and so on.
      const fileName = new RegExp(`(^|/)${table}(_\\d+)?\\.xml$`);
      const members = entries.filter((entry) => fileName.test(entry.fileName));
      if (members.length === 0) {
        throw new Error(`${source} is not an export of the register: it has no ${table}.xml.`);
      }

      const size = members.reduce((sum, member) => sum + member.uncompressedSize, 0);
      let bytesRead = 0;
      const onBytes = (count: number) => {
        bytesRead += count;
        onProgress?.(bytesRead / size);
      };

      for (const member of members) {
        try {
          yield* parseRecords(readMember(zip, member, onBytes), recordName);
        } catch (error) {
          throw new Error(`Cannot read ${member.fileName}: ${describeError(error)}`);
        }
      }
    },
    close: () => zip.close(),
  };
}

async function openZip(source: string): Promise<{ zip: ZipFile; entries: Entry[] }> {
  const remote = isWebAddress(source) ? await RemoteFile.open(source) : null;

  try {
    const zip = remote
      ? await fromRandomAccessReaderPromise(remote, remote.size, ZIP_OPTIONS)
      : await openPromise(source, ZIP_OPTIONS);

    const entries = [];
    for await (const entry of zip.eachEntry()) entries.push(entry);

    return { zip, entries };
  } catch (error) {
    throw new Error(`Cannot open ${source}: ${describeError(error)}`);
  }
}

/** yauzl checks a member's length, but leaves its checksum to us. */
async function* readMember(
  zip: ZipFile,
  member: Entry,
  onBytes: (count: number) => void,
): AsyncGenerator<Buffer> {
  const chunks: AsyncIterable<Buffer> = await zip.openReadStreamPromise(member);
  let checksum = 0;

  for await (const chunk of chunks) {
    checksum = crc32(chunk, checksum);
    onBytes(chunk.length);
    yield chunk;
  }

  if (checksum !== member.crc32) throw new Error('its checksum is wrong, so the zip is damaged');
}
