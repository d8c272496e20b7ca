import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { IconLine } from '../../components/IconLine';
import { TONES } from '../../components/tones';
import { gapText } from '../../i18n/lmra/gapText';
import { reasonTexts } from '../../i18n/lmra/reasons';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { provisionalResult } from '../../rules/lmra/assess';
import { gapsOf } from '../../rules/lmra/gaps';
import type { Assessment, Lmra, LmraForm } from '../../types/lmra';

interface Props {
  form: LmraForm;
  assessment: Assessment | null;
  busy: boolean;
  onSubmit: (shownResult: Lmra['result']) => void;
}

/** Says what is still missing and warns of a stop, because a submitted LMRA cannot be changed. */
export function Submit({ form, assessment, busy, onSubmit }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [gap] = gapsOf(form, assessment);
  const [reason] = assessment ? reasonTexts(assessment, localizer) : [];
  const shownResult = assessment ? provisionalResult(assessment) : 'stop';

  return (
    <Dock showsDoneWhileTyping>
      {reason && (
        <IconLine icon={TONES.stop.icon} color="stop" numberOfLines={2} aria-live="polite">
          {t('lmraForm.stopBecause', { reason: reason.title })}
        </IconLine>
      )}
      <Button
        icon="lock-outline"
        label={gap ? gapText(gap, form, t) : t(`lmraForm.submit.${shownResult}`)}
        disabled={gap !== undefined}
        busy={busy}
        onPress={() => onSubmit(shownResult)}
      />
    </Dock>
  );
}
