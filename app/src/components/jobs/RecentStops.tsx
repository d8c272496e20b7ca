import type { ReactElement } from 'react';

import { joinDistinct } from '../../i18n/joinDistinct';
import { reasonTexts } from '../../i18n/lmra/reasons';
import { stopText } from '../../i18n/lmra/result';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { Lmra } from '../../types/lmra';
import { Notice } from '../Notice';

/** Reminds a job's crew of the recent stops at its turbine and of their reasons. */
export function RecentStops({ stops, jobId }: { stops: Lmra[]; jobId: string }): ReactElement[] {
  const localizer = useLocalizer();

  return stops.map((stop) => (
    <Notice
      key={stop.id}
      tone="caution"
      icon="alert-octagon"
      title={joinDistinct(
        stopText(stop, localizer),
        stop.jobId === jobId ? null : localizer.t('lmra.inOtherJob'),
      )}
      detail={reasonTexts(stop, localizer)
        .map(({ title }) => `• ${title}`)
        .join('\n')}
    />
  ));
}
