import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { IconLine } from '../../components/IconLine';
import { TONES } from '../../components/tones';
import { useSubmitLmra } from '../../hooks/useLmras';
import { gapText } from '../../i18n/lmra/gapText';
import { reasonTexts } from '../../i18n/lmra/reasons';
import { useWording } from '../../i18n/LocaleProvider';
import { gapsOf } from '../../rules/lmra/gaps';
import type { Job } from '../../types/job';
import type { Assessment, LmraDraft } from '../../types/lmra';

interface Props {
  job: Job;
  draft: LmraDraft;
  assessment: Assessment | null;
  onSubmitted: (lmraId: string) => void;
}

/** Says what is missing, and names a coming stop, so that nobody locks one by surprise. */
export function Submit({ job, draft, assessment, onSubmitted }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const submit = useSubmitLmra(job);
  const [gap] = gapsOf(draft.form);
  const [reason] = assessment ? reasonTexts(assessment, wording) : [];
  const shownResult = reason ? 'stop' : 'go';

  return (
    <Dock endsTyping>
      {reason && (
        <IconLine icon={TONES.stop.icon} color="stop" numberOfLines={2} aria-live="polite">
          {t('lmraForm.stopBecause', { reason: reason.title })}
        </IconLine>
      )}
      <Button
        icon="lock-outline"
        label={gap ? gapText(gap, draft.form, t) : t(`lmraForm.submit.${shownResult}`)}
        disabled={gap !== undefined}
        busy={submit.isRunning}
        onPress={() => submit.start({ draft, shownResult }, (lmra) => lmra && onSubmitted(lmra.id))}
      />
    </Dock>
  );
}
