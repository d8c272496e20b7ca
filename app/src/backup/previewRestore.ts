import type { BackupTools } from './format';
import type { Backup } from './openBackup';
import { planRestore } from './planRestore';
import { filesToPutBack } from './restoreFiles';
import { offeredSettings } from '../rules/restore/settings';
import { nameAndSite } from '../rules/turbineLabels';
import { hasRecords } from '../rules/work';
import { listNotedSites } from '../storage/knownTurbines';
import { readAllWork } from '../storage/work/allWork';
import type { RestorePlan } from '../types/restore';
import type { Services } from '../types/services';
import type { SettingName, Settings } from '../types/settings';
import type { Work } from '../types/work';

/** The user reviews this preview and resolves its differences before a restore changes anything. */
export interface RestorePreview {
  phone: Work;
  /** `turbineLabels` holds the names of the turbines that have site notes, by id. */
  turbineLabels: Map<string, string>;
  plan: RestorePlan;
  offeredSettings: SettingName[];
  putBackCount: number;
  hasChanges: boolean;
}

export async function previewRestore(
  tools: BackupTools & Pick<Services, 'directoryDb'>,
  backup: Backup,
  settings: Settings,
): Promise<RestorePreview> {
  const phone = await tools.workDb.transaction((transaction) =>
    readAllWork(transaction, tools.files),
  );
  const plan = await planRestore(tools, phone, backup, {});
  const replacedCount = plan.replaced.lmraDrafts.length + plan.replaced.heldPictures.length;
  const offered = backup.settings ? offeredSettings(settings, backup.settings) : [];
  const putBackCount = filesToPutBack(backup, phone, tools.files).length;
  // The names come from the directory. If it is damaged, a note shows its register number instead.
  const sites = await listNotedSites(tools).catch(() => []);
  const turbines = sites.flatMap(({ turbine }) => turbine ?? []);

  return {
    phone,
    turbineLabels: new Map(turbines.map((turbine) => [turbine.id, nameAndSite(turbine)])),
    plan,
    offeredSettings: offered,
    putBackCount,
    hasChanges:
      hasRecords(plan.added) ||
      plan.filledCount + plan.differences.length + offered.length + putBackCount + replacedCount >
        0,
  };
}
