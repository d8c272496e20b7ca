import { z } from 'zod';

import type { Backup } from './openBackup';
import type { Preferences } from '../types/settings';

const KEY = 'restoredParts';

const partsStatusSchema = z.object({
  backupId: z.string(),
  createdAt: z.string(),
  total: z.int(),
  restored: z.array(z.int()),
});
/** Tells which parts of one backup this phone has. */
export type PartsStatus = z.infer<typeof partsStatusSchema>;

/** A damaged record counts as empty, which at worst asks for a part again. */
export async function readRestoredParts(preferences: Preferences): Promise<PartsStatus[]> {
  const json = await preferences.getItem(KEY);

  try {
    return z.array(partsStatusSchema).parse(JSON.parse(json ?? '[]'));
  } catch {
    return [];
  }
}

/** A damaged part stays missing, so that its backup is never called complete. */
export async function recordRestoredPart(
  preferences: Preferences,
  { backupId, createdAt, part: { number, total }, lostFiles }: Backup,
): Promise<void> {
  if (total === 1) return;

  const statuses = await readRestoredParts(preferences);
  const earlier = statuses.find((status) => status.backupId === backupId);
  const others = statuses.filter((status) => status !== earlier);
  const restored = earlier?.restored ?? [];
  if (lostFiles.length === 0 && !restored.includes(number)) restored.push(number);

  await preferences.setItem(
    KEY,
    JSON.stringify([{ backupId, createdAt, total, restored }, ...others]),
  );
}

export function missingParts({ total, restored }: PartsStatus): number[] {
  return Array.from({ length: total }, (_, index) => index + 1).filter(
    (number) => !restored.includes(number),
  );
}
