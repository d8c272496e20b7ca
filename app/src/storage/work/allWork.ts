import { listFavorites } from './favorites';
import { listHeldPictures } from './heldPictures';
import { listAllJobs } from './jobs';
import { listLmraDrafts } from './lmraDrafts';
import { listAllLmras } from './lmras';
import { findLogo } from './logo';
import { listAllPhotos } from './photos';
import { listWrenches } from './wrenches';
import type { Work } from '../../types/backup';
import type { SqlReader } from '../../types/database';
import type { Files } from '../../types/files';
import type { PdfReport } from '../../types/report';
import type { SiteNote } from '../../types/siteNotes';

export async function readAllWork(db: SqlReader, files: Files): Promise<Work> {
  const held = await listHeldPictures(files);

  return {
    jobs: await listAllJobs(db),
    photos: await listAllPhotos(db),
    lmras: await listAllLmras(db),
    reports: await db.getAllAsync<PdfReport>('SELECT * FROM reports ORDER BY id', []),
    lmraDrafts: await listLmraDrafts(db),
    heldPictures: held.map(({ jobId, filePath }) => ({ jobId, filePath })),
    favorites: await listFavorites(db),
    // An emptied note counts as deleted, so that it never wipes out a tower ID.
    siteNotes: await db.getAllAsync<SiteNote>(
      "SELECT * FROM siteNotes WHERE text <> '' ORDER BY turbineId, field",
      [],
    ),
    wrenches: await listWrenches(db),
    logo: await findLogo(db),
  };
}
