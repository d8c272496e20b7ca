import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { useLmras } from '../../hooks/useLmras';
import { reasonTexts } from '../../i18n/lmra/reasons';
import { useWording } from '../../i18n/LocaleProvider';
import { dotted } from '../../rules/dotted';
import { isPast } from '../../rules/lmra/conclude';

/** A new LMRA starts empty, and would otherwise forget what stopped the work a moment ago. */
export function EarlierStop({ jobId, now }: { jobId: string; now: Date }): ReactElement | null {
  const wording = useWording();
  const { t, format } = wording;
  const { data: lmras = [] } = useLmras(jobId);

  const stop = lmras.findLast((lmra) => lmra.result === 'stop' && !isPast(lmra, now));
  if (!stop) return null;

  return (
    <Notice
      tone="caution"
      title={dotted(
        t('lmraForm.earlierStop', { time: format.time(stop.submittedAt) }),
        t(`activities.${stop.activity}`),
      )}
      detail={reasonTexts(stop, wording)
        .map(({ title }) => `• ${title}`)
        .join('\n')}
    />
  );
}
