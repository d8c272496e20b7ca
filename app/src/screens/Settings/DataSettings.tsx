import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { useDirectorySummary, useUpdateDirectory } from '../../hooks/useDirectorySync';
import { useForgetHistory } from '../../hooks/useHistory';
import { useFormat } from '../../i18n/LocaleProvider';

export function DataSettings(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: summary } = useDirectorySummary();
  const update = useUpdateDirectory();
  const forgetHistory = useForgetHistory();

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
      </ListCard>
    </Section>
  );
}
