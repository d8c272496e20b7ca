import type { ReactElement } from 'react';

import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useUnfinishedBackups } from '../../hooks/backup/useRestoredParts';
import { useLocalizer } from '../../i18n/LocaleProvider';

export function MissingParts(): ReactElement {
  const { t, format } = useLocalizer();
  const unfinished = useUnfinishedBackups();

  return (
    <Column gap="m" style={{ alignSelf: 'stretch' }}>
      {unfinished.map(({ backupId, createdAt, total, missing }) => (
        <Notice
          key={backupId}
          tone="caution"
          title={t('backup.madeOn', { time: format.dateAndTime(createdAt) })}
          detail={t('backupFiles.missingParts', {
            count: missing.length,
            numbers: missing.join(', '),
            total,
          })}
        />
      ))}
    </Column>
  );
}
