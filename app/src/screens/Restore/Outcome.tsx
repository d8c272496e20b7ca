import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingParts } from './MissingParts';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import type { Offer } from '../../hooks/backup/useRestore';
import { useIsComplete } from '../../hooks/backup/useRestoredParts';
import { LostFiles } from '../common/LostFiles';

interface Props extends PropsWithChildren {
  backup: Offer['backup'];
  /** `hasChanged` is false if the file had nothing new for the phone. */
  hasChanged: boolean;
  hint?: string;
}

export function Outcome({ backup, hasChanged, hint, children }: Props): ReactElement {
  const { t } = useTranslation();
  const isComplete = useIsComplete();

  if (isComplete(backup)) {
    const title = t(hasChanged ? `${backup.purpose}.restored` : 'backup.nothingNew');

    return (
      <EmptyState icon="check-circle-outline" title={title} hint={hint}>
        {children}
      </EmptyState>
    );
  }

  if (backup.lostFiles.length > 0) {
    const title = t(hasChanged ? 'backupFiles.intactRestored' : 'backupFiles.intactIsHere');

    return (
      <EmptyState icon="file-alert-outline" title={title} hint={hint}>
        <Column style={{ alignSelf: 'stretch' }}>
          <LostFiles purpose={backup.purpose} where="inFile" files={backup.lostFiles} />
        </Column>
        <MissingParts />
        {children}
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon="progress-check"
      title={t('backup.partRestored', { ...backup.part })}
      hint={hint}
    >
      <MissingParts />
      {children}
    </EmptyState>
  );
}
