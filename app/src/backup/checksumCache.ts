import { strToU8 } from 'fflate';
import { z } from 'zod';

import { checksumOf, type BackupTools } from './format';

// A zip needs each file's CRC-32, which is slow in JavaScript, while SHA-256 is native and fast.
// So each backup hashes every file anew, and reuses a CRC only for the very same bytes.

const FILE_NAME = 'backup-checksums.txt';
const entriesSchema = z.array(z.tuple([z.string(), z.int()]));

/** The key is a file's SHA-256, and the value its CRC-32. */
export type ChecksumCache = Map<string, number>;

/** The first line is the checksum of the second, so a damaged cache counts as empty. */
export async function readChecksumCache(tools: BackupTools): Promise<ChecksumCache> {
  const text = await tools.files.readCache(FILE_NAME).catch(() => '');
  const [checksum, json] = text.split('\n');
  if (!json || checksum !== (await checksumOf(strToU8(json), tools))) return new Map();

  return new Map(entriesSchema.parse(JSON.parse(json)));
}

/** A failure is ignored, because it only makes the next backup slower. */
export async function saveChecksumCache(tools: BackupTools, cache: ChecksumCache): Promise<void> {
  const json = JSON.stringify([...cache]);
  const checksum = await checksumOf(strToU8(json), tools);

  await tools.files.writeCache(FILE_NAME, `${checksum}\n${json}`).catch(() => undefined);
}
