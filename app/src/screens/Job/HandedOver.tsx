import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { useUnmarkHandedOver } from '../../hooks/jobs/useColleagueMark';
import { useJobSummaries } from '../../hooks/jobs/useJobList';
import { useLocalizer } from '../../i18n/LocaleProvider';

/** The user can remove the mark, because the share sheet does not tell whether the file was sent. */
export function HandedOver({ jobId }: { jobId: string }): ReactElement | null {
  const { t, format } = useLocalizer();
  const day = useJobSummaries([jobId]).data?.[0]?.handedOverOn;
  const unmark = useUnmarkHandedOver(jobId);
  if (!day) return null;

  return (
    <Notice
      tone="unknown"
      icon="account-arrow-right-outline"
      title={t('jobList.handedOver', { day: format.day(day) })}
      action={{ label: t('jobList.backWithMe'), onPress: () => unmark.mutate() }}
    />
  );
}
