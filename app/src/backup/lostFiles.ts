import { filesOf } from './contentSchema';
import { fileNameOf } from '../rules/fileNames';
import type { LostFile } from '../types/backupFiles';
import type { KindWithFile, Work } from '../types/work';

/** Describes the files at these paths as the user knows them, job by job. */
export function describeLostFiles(work: Work, paths: string[]): LostFile[] {
  const lostPaths = new Set(paths);
  const isLost = ({ filePath }: { filePath: string }) => lostPaths.has(filePath);
  const jobIds = new Set(
    filesOf(work)
      .filter(isLost)
      .map(({ jobId }) => jobId),
  );

  return work.jobs
    .filter(({ id }) => jobIds.has(id))
    .flatMap((job) => filesOfJob(work, job))
    .filter(isLost);
}

function filesOfJob(work: Work, { id, title, date, turbine }: Work['jobs'][number]): LostFile[] {
  const job = { title, date, turbineName: turbine.name };
  const isOfJob = ({ jobId }: { jobId: string }) => jobId === id;

  const filesByKind: Record<KindWithFile, LostFile[]> = {
    photos: work.photos.filter(isOfJob).map(({ filePath, caption }, index): LostFile => ({
      kind: 'photo',
      job,
      filePath,
      number: index + 1,
      label: caption,
    })),
    reports: work.reports.filter(isOfJob).map(({ filePath }): LostFile => ({
      kind: 'report',
      job,
      filePath,
      label: fileNameOf(filePath),
    })),
    heldPictures: work.heldPictures
      .filter(isOfJob)
      .map(({ filePath }): LostFile => ({ kind: 'heldPicture', job, filePath })),
  };

  return Object.values(filesByKind).flat();
}
