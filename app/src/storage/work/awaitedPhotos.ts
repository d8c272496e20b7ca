import type { Database, SqlReader } from '../../types/database';
import type { Job } from '../../types/job';

// Android may kill the app while the camera or the gallery is open. A row in the database tells the
// next start which job the photos were meant for.

/** Pass null when no job is waiting for photos. */
export async function setJobAwaitingPhotos(db: Database, jobId: string | null): Promise<void> {
  await db.transaction(async (transaction) => {
    await transaction.execAsync('DELETE FROM awaitedPictures');
    await transaction.runAsync('INSERT INTO awaitedPictures SELECT id FROM jobs WHERE id = ?', [
      jobId,
    ]);
  });
}

export function findJobAwaitingPhotos(db: SqlReader): Promise<Pick<Job, 'id' | 'title'> | null> {
  return db.getFirstAsync(
    'SELECT id, title FROM jobs WHERE id = (SELECT jobId FROM awaitedPictures)',
    [],
  );
}
