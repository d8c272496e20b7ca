import { readChecksumCache } from './checksumCache';
import { fillZip } from './fillZip';
import { BackupError, backupIdOf, type BackupTools } from './format';
import { describeLostFiles } from './lostFiles';
import { splitIntoParts } from './parts';
import { berlinDay } from '../rules/berlin';
import { DamagedRecordError } from '../rules/damage';
import { selectForHandOver } from '../rules/handOver';
import { listNotedSites } from '../storage/knownTurbines';
import { readAllWork } from '../storage/work/allWork';
import { listOpenFindings } from '../storage/work/findings/openFindings';
import { readWholeJob } from '../storage/work/jobs';
import { savedFileSize } from '../storage/work/savedFiles';
import type { HandOverRequest } from '../types/backup';
import type { HandOverResult } from '../types/backupFiles';
import type { Services } from '../types/services';
import type { TaskControl } from '../types/taskControl';
import type { Work } from '../types/work';
import { writeZip } from '../zip/zipWriter';

type Tools = BackupTools & Pick<Services, 'directoryDb'>;

/** Makes one zip with some jobs for a colleague. It saves nothing on the phone, not even checksums. */
export async function makeHandOver(
  tools: Tools,
  request: HandOverRequest,
  control: TaskControl,
): Promise<HandOverResult> {
  const { files, now } = tools;

  const work = await readSelectedWork(tools, request);
  if (splitIntoParts(work, (path) => savedFileSize(files, path)).length > 1)
    throw new BackupError('tooManyJobs');

  const input = {
    purpose: 'handOver',
    backupId: await backupIdOf(work, tools),
    part: { number: 1, total: 1 },
    content: { work, settings: null },
    crcs: await readChecksumCache(tools),
  } as const;
  const name = `Turmlog-Handover_${berlinDay(now())}.zip`;
  const { uri, result: leftOut } = await writeZip(files, name, (zip) =>
    fillZip(zip, tools, input, control),
  );
  const lostPaths = [...leftOut.missingPaths, ...leftOut.unreadablePaths];

  return { uri, lostFiles: describeLostFiles(work, lostPaths) };
}

async function readSelectedWork(tools: Tools, request: HandOverRequest): Promise<Work> {
  const { workDb, files } = tools;

  const findingIds = new Set<string>();
  for (const jobId of request.jobIds) {
    // Reading a job rejects if it is damaged, so that no job arrives without an LMRA that says stop.
    const { job, findings } = await readWholeJob(workDb, jobId);
    const open = await listOpenFindings(workDb, job.turbine.id);
    for (const { id } of [...findings, ...open]) findingIds.add(id);
  }

  const ignoreOtherDamage = () => undefined;
  const allWork = await workDb.transaction((transaction) =>
    readAllWork(transaction, files, ignoreOtherDamage),
  );
  const readableIds = new Set(allWork.findings.map(({ id }) => id));
  if ([...findingIds].some((id) => !readableIds.has(id)))
    throw new DamagedRecordError('A finding of these jobs cannot be read.');

  const sites = request.withSiteNotes ? await listNotedSites(tools) : [];

  return selectForHandOver(allWork, request, sites, findingIds);
}
