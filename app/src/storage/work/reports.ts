import type { RecordKind } from './recordKind';
import { insertRow, type RowOf } from './rows';
import {
  addWithFiles,
  deleteWithFiles,
  REPORT_FOLDER,
  type SavedFile,
  type WorkStore,
} from './savedFiles';
import { createReportNamer, fileNameOf } from '../../rules/fileNames';
import type { SqlReader } from '../../types/database';
import type { Files } from '../../types/files';
import type { Job } from '../../types/job';
import type { PdfReport } from '../../types/report';

/** Lists a job's reports with the newest first. */
export function listReports(db: SqlReader, jobId: string): Promise<PdfReport[]> {
  return db.getAllAsync<PdfReport>(
    'SELECT id, jobId, filePath, sizeBytes, createdAt FROM reports WHERE jobId = ? ORDER BY createdAt DESC',
    [jobId],
  );
}

/** A path is taken by a row, and also by a file that has lost its row. */
export async function takenReportPaths(files: Files, rows: SavedFile[]): Promise<string[]> {
  return [...rows.map(({ filePath }) => filePath), ...(await files.list(REPORT_FOLDER))];
}

/** Moves the temporary PDF at `uri` into the documents folder under a free name, and adds its row. */
export function addReport(
  store: WorkStore,
  { id, job, createdAt }: { id: string; job: Job; createdAt: string },
  uri: string,
): Promise<PdfReport> {
  return addWithFiles(store, async (transaction, saveFile) => {
    const others = await transaction.getAllAsync<SavedFile>('SELECT filePath FROM reports', []);
    const takenPaths = await takenReportPaths(store.files, others);
    const nameFor = createReportNamer(takenPaths.map(fileNameOf));
    const filePath = `${REPORT_FOLDER}/${nameFor(job)}`;
    const report = { id, jobId: job.id, filePath, sizeBytes: store.files.sizeOf(uri), createdAt };

    await saveFile(uri, filePath);
    await insertRow(transaction, 'reports', report);

    return report;
  });
}

export async function deleteReport(store: WorkStore, report: PdfReport): Promise<void> {
  await deleteWithFiles(store, [report], (transaction) =>
    transaction.runAsync('DELETE FROM reports WHERE id = ?', [report.id]),
  );
}

export const reportKind: RecordKind<'reports'> = {
  keyOf: ({ id }) => id,
  jobIdOf: ({ jobId }) => jobId,
  fields: {},
  readAll: (db) => db.getAllAsync<RowOf<PdfReport>>('SELECT * FROM reports ORDER BY id', []),
  writeAll: async (transaction, reports) => {
    for (const report of reports) await insertRow(transaction, 'reports', report);
  },
};
