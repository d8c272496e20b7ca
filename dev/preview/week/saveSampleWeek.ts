import type { Turbine } from '@turmlog/contract';

import { turbineAt } from './farms';
import { sampleWrench } from './sampleBolts';
import { FAVORITES, SITES } from './sampleCrew';
import { saveSampleJobs } from './saveSampleJobs';
import type { WeekTools } from './types';
import { recordBackup } from '../../../app/src/backup/lastBackup';
import { addFavorite } from '../../../app/src/storage/work/favorites';
import { readRevision } from '../../../app/src/storage/work/revision';
import { saveSiteNote } from '../../../app/src/storage/work/siteNotes';
import { saveWrench } from '../../../app/src/storage/work/wrenches';
import { SITE_NOTE_FIELDS } from '../../../app/src/types/siteNotes';

export async function saveSampleWeek(tools: WeekTools, farms: Turbine[][]): Promise<void> {
  const { workDb } = tools;
  const updatedAt = tools.now().toISOString();

  await saveSampleJobs(tools, farms);
  await saveWrench(workDb, sampleWrench(tools.now()));

  for (const spot of FAVORITES) {
    await addFavorite(workDb, { turbine: turbineAt(farms, spot), addedAt: updatedAt });
  }

  for (const site of SITES) {
    const turbineId = turbineAt(farms, site.at).id;

    for (const field of SITE_NOTE_FIELDS) {
      const text = site[field];
      if (text) await saveSiteNote(workDb, { turbineId, field, text, updatedAt });
    }
  }

  // The week counts as backed up, so that Jobs does not open with the reminder.
  await recordBackup(tools, {
    revision: await readRevision(workDb, tools.files),
    unreadableCount: 0,
  });
}
