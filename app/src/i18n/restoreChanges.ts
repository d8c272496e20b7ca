import type { TFunction } from 'i18next';

import type { RestorePlan, Work } from '../types/backup';

const KINDS = ['jobs', 'photos', 'lmras', 'reports', 'favorites', 'siteNotes', 'wrenches'] as const;

export interface ChangeGroup {
  title: string;
  rows: { label: string; count?: number }[];
}

/** Empty when the phone already has all of the backup. */
export function restoreChanges(
  { added, updated, settings }: RestorePlan,
  t: TFunction,
): ChangeGroup[] {
  const counted = (work: Partial<Work>) =>
    KINDS.map((kind) => ({
      label: t(`backup.kinds.${kind}`),
      count: work[kind]?.length ?? 0,
    })).filter(({ count }) => count > 0);
  const taken = added.logo === null ? settings : [...settings, 'logo' as const];

  return [
    { title: t('backup.adds'), rows: counted(added) },
    { title: t('backup.updates'), rows: counted(updated) },
    {
      title: t('backup.takesSettings'),
      rows: taken.map((name) => ({ label: t(`backup.settings.${name}`) })),
    },
  ].filter(({ rows }) => rows.length > 0);
}
