import type { Turbine } from '@turmlog/contract';

import { findFarms } from './farms';
import { saveSampleWeek } from './saveSampleWeek';
import { hasRecords } from '../../../app/src/rules/work';
import { directoryMigrations } from '../../../app/src/storage/directory/migrations';
import { syncDirectory } from '../../../app/src/storage/directory/sync';
import { openDatabaseFile } from '../../../app/src/storage/openDatabaseFile';
import { readAllWork } from '../../../app/src/storage/work/allWork';
import { workMigrations } from '../../../app/src/storage/work/migrations';
import { WORK_FILE } from '../../../app/src/storage/workFiles';
import type { BaseServices } from '../../../app/src/types/services';

/** Saves the sample week before the app starts, unless the phone has any work. */
export async function fillEmptyPhone(services: BaseServices): Promise<void> {
  const { db, close } = await openDatabaseFile(services.databaseFiles, WORK_FILE, workMigrations);
  try {
    if (hasRecords(await readAllWork(db, services.files))) return;

    await saveSampleWeek({ ...services, workDb: db }, await downloadFarms(services));
  } finally {
    await close();
  }
}

async function downloadFarms({ databaseFiles, api, now }: BaseServices): Promise<Turbine[][]> {
  const { db, close } = await openDatabaseFile(databaseFiles, 'directory.db', directoryMigrations);
  try {
    await syncDirectory({ db, api, now, onProgress: () => undefined });

    return await findFarms(db);
  } finally {
    await close();
  }
}
