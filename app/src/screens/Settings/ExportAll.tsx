import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { TaskProgress } from '../../components/TaskProgress';
import { useAccess } from '../../hooks/billing/useEntitlement';
import { useExportJobs } from '../../hooks/reports/useExportJobs';
import { ExportNotices } from '../common/ExportNotices';

export function ExportAll(): ReactElement {
  const { t } = useTranslation();
  const access = useAccess('export');
  const { mutate, cancel, progress, incomplete, hasNextZip } = useExportJobs();

  return (
    <>
      <ListCard>
        <ActionRow
          kind="acts"
          icon="folder-zip-outline"
          title={hasNextZip ? t('export.next') : t('export.start')}
          detail={t('export.hint')}
          busy={progress !== null}
          onPress={access.isAllowed ? () => mutate() : access.showPaywall}
        />
        {progress && (
          <TaskProgress
            progress={progress}
            label={t('export.progress', { ...progress })}
            onCancel={cancel}
          />
        )}
      </ListCard>
      {incomplete && <ExportNotices outcome={incomplete} />}
    </>
  );
}
