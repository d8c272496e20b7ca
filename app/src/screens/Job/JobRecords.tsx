import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BoltsRow } from './BoltsRow';
import { PartsRow } from './PartsRow';
import { TimesRow } from './TimesRow';
import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { useJobFindings } from '../../hooks/findings/useFindings';
import { joinDistinct } from '../../i18n/joinDistinct';

const COUNTED_STATES = ['new', 'fixed', 'stillThere', 'notChecked'] as const;

/** Each row sums up one kind of the job's records, and opens the screen for it. */
export function JobRecords({ jobId }: { jobId: string }): ReactElement {
  return (
    <ListCard>
      <FindingsRow jobId={jobId} />
      <TimesRow jobId={jobId} />
      <PartsRow jobId={jobId} />
      <BoltsRow jobId={jobId} />
    </ListCard>
  );
}

function FindingsRow({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: findings } = useJobFindings(jobId);
  const counts = COUNTED_STATES.map((state) => {
    const count = findings?.filter((finding) => finding.state === state).length ?? 0;

    return count > 0 ? t(`jobFindings.counts.${state}`, { count }) : null;
  });

  return (
    <ActionRow
      icon="alert-outline"
      title={t('finding.many')}
      detail={findings?.length === 0 ? t('jobFindings.none') : joinDistinct(...counts)}
      onPress={() => navigation.navigate('JobFindings', { jobId })}
    />
  );
}
