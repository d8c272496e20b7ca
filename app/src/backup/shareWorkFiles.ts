import { listWorkFiles } from '../storage/workFiles';
import type { BaseServices } from '../types/services';
import { writeZip } from '../zip/zipWriter';

/** Shares the work databases byte for byte, for someone who can repair a SQLite file. */
export async function shareWorkFiles({
  databaseFiles,
  files,
  sharing,
}: BaseServices): Promise<void> {
  const { uri } = await writeZip(files, 'Turmlog-Database.zip', async (zip) => {
    for (const name of await listWorkFiles(databaseFiles)) {
      await zip.add(name, await databaseFiles.read(name));
    }
  });

  await sharing.share(uri, 'zip');
}
