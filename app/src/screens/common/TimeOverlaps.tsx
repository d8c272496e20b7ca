import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { useOverlaps } from '../../hooks/times/useOverlaps';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { spanText } from '../../i18n/timeTexts';
import type { TimeEntry } from '../../types/timeEntry';

export function TimeOverlaps({
  jobId,
  entry,
}: {
  jobId: string;
  entry: TimeEntry;
}): ReactElement[] {
  const localizer = useLocalizer();
  const { t, format } = localizer;

  return useOverlaps(entry).map(({ other, people }) => (
    <Notice
      key={other.id}
      tone="caution"
      title={t('times.overlap', { people: people.join(', ') })}
      detail={joinDistinct(
        t(`times.kinds.${other.kind}`),
        other.day === entry.day ? null : format.day(other.day),
        spanText(other, localizer),
        other.job.id === jobId ? null : joinDistinct(other.job.title, other.job.turbineLabel),
      )}
    />
  ));
}
