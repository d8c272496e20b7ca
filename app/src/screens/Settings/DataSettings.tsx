import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { useServices } from '../../contexts/ServicesContext';
import { useHasSetAsideWork, useShareWorkFiles } from '../../hooks/backup/useWorkFiles';
import { useDirectorySummary, useUpdateDirectory } from '../../hooks/directory/useDirectorySync';
import { useRemoveHistory } from '../../hooks/directory/useHistory';
import { useFormat } from '../../i18n/LocaleProvider';

export function DataSettings(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: summary } = useDirectorySummary();
  const update = useUpdateDirectory();
  const forgetHistory = useRemoveHistory();
  const services = useServices();
  const hasSetAsideWork = useHasSetAsideWork(services);
  const shareWorkFiles = useShareWorkFiles(services);

  return (
    <Section title={t('settings.directory')}>
      <ListCard>
        <ActionRow
          icon="database-sync-outline"
          kind="acts"
          title={t('settings.updateNow')}
          detail={
            summary
              ? t('settings.directoryDate', {
                  total: summary.count,
                  date: format.date(summary.updatedAt),
                })
              : undefined
          }
          busy={update.isPending}
          onPress={update.mutate}
        />
        <ActionRow
          icon="history"
          kind="deletes"
          title={t('settings.clearHistory')}
          onPress={() => forgetHistory.mutate('all')}
        />
        {hasSetAsideWork && (
          <ActionRow
            icon="database-alert-outline"
            kind="acts"
            title={t('damage.shareSetAside')}
            detail={t('damage.shareSetAsideHint')}
            busy={shareWorkFiles.isPending}
            onPress={shareWorkFiles.mutate}
          />
        )}
      </ListCard>
    </Section>
  );
}
