import type { BackupTools } from './format';
import type { Backup } from './openBackup';
import { hasSameFile } from './restoreFiles';
import { findingsToCompare } from '../rules/restore/findingsToCompare';
import { planKind } from '../rules/restore/planKind';
import { findSuperseded } from '../rules/restore/superseded';
import { withUniqueNames, withUniquePaths, withOwnIds } from '../rules/restore/uniqueNames';
import { emptyWork, withoutRecords } from '../rules/work';
import { RECORD_KINDS } from '../storage/work/allWork';
import { takenReportPaths } from '../storage/work/reports';
import { savedFileSize } from '../storage/work/savedFiles';
import type { PdfReport } from '../types/report';
import type { Choices, RestorePlan } from '../types/restore';
import { KINDS, type Kind, type Work } from '../types/work';

/** Works out what a restore would do, and changes nothing. Timestamps never decide which value wins. */
export async function planRestore(
  tools: BackupTools,
  phone: Work,
  backup: Backup,
  choices: Choices,
): Promise<RestorePlan> {
  const file = backup.work;

  // A photo that has lost its file supersedes nothing, since the pending photo is then the only copy.
  const ownPhotos = phone.photos.filter(({ filePath }) => savedFileSize(tools.files, filePath) > 0);
  const filePhotos = file.photos.filter(({ filePath }) => backup.intactSizes.has(filePath));
  const skipped = findSuperseded(file, { ...phone, photos: ownPhotos });
  const replaced = findSuperseded(phone, { ...file, photos: filePhotos });

  const findings = findingsToCompare(phone, file);
  const own = { ...withoutRecords(phone, replaced), ...findings.own };
  const incoming = {
    ...withoutRecords(file, skipped),
    ...findings.incoming,
    reports: await placeReports(tools, backup, phone.reports),
    wrenches: withUniqueNames(withOwnIds(file.wrenches, phone.wrenches), phone.wrenches),
  };

  const plan: RestorePlan = {
    added: emptyWork(),
    updated: emptyWork(),
    filledCount: 0,
    differences: [],
    skipped,
    replaced,
  };
  for (const kind of KINDS) addToPlan(plan, kind, own[kind], incoming[kind], choices);

  return plan;
}

function addToPlan<K extends Kind>(
  plan: RestorePlan,
  kind: K,
  own: Work[K],
  incoming: Work[K],
  choices: Choices,
): void {
  const planned = planKind(kind, RECORD_KINDS[kind], own, incoming, choices);

  for (const record of planned.added) plan.added[kind].push(record);
  for (const record of planned.updated) plan.updated[kind].push(record);
  for (const difference of planned.differences) plan.differences.push(difference);
  plan.filledCount += planned.filledCount;
}

/** A PDF that lies on the phone without a row gets its row back. No other file's path is reused. */
async function placeReports(
  tools: BackupTools,
  backup: Backup,
  own: PdfReport[],
): Promise<PdfReport[]> {
  const { reports } = backup.work;
  const ownPaths = new Set(own.map(({ filePath }) => filePath));
  const idsOnPhone = new Set(own.map(({ id }) => id));

  for (const { id, filePath } of reports) {
    if (ownPaths.has(filePath)) continue;
    if (await hasSameFile(tools, backup, { from: filePath, to: filePath })) idsOnPhone.add(id);
  }

  return withUniquePaths(reports, await takenReportPaths(tools.files, own), idsOnPhone);
}
