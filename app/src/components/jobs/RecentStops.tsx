import type { ReactElement } from 'react';

import { reasonTexts } from '../../i18n/lmra/reasons';
import { stopText } from '../../i18n/lmra/result';
import { useWording } from '../../i18n/LocaleProvider';
import { dotted } from '../../rules/dotted';
import type { Lmra } from '../../types/lmra';
import { Notice } from '../Notice';

/** Reminds a job's crew of the recent stops at its turbine and of their reasons. */
export function RecentStops({ stops, jobId }: { stops: Lmra[]; jobId: string }): ReactElement[] {
  const wording = useWording();

  return stops.map((stop) => (
    <Notice
      key={stop.id}
      tone="caution"
      icon="alert-octagon"
      title={dotted(
        stopText(stop, wording),
        stop.jobId === jobId ? null : wording.t('lmra.inOtherJob'),
      )}
      detail={reasonTexts(stop, wording)
        .map(({ title }) => `• ${title}`)
        .join('\n')}
    />
  ));
}
