import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { StopReasons } from '../../components/jobs/StopReasons';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TONES } from '../../components/tones';
import { gapText } from '../../i18n/lmra/gapText';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { hazardText } from '../../i18n/weatherTexts';
import { provisionalResult } from '../../rules/lmra/assess';
import { gapsOf } from '../../rules/lmra/gaps';
import { recordedCautions } from '../../rules/lmra/status';
import { radius } from '../../theme/metrics';
import type { Assessment, LmraForm } from '../../types/lmra';

/**
 * A stop is shown as soon as it has a reason. A go is shown only when the form is complete, apart
 * from the confirmation.
 */
export function ResultPreview({
  form,
  assessment,
}: {
  form: LmraForm;
  assessment: Assessment;
}): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const isStop = provisionalResult(assessment) === 'stop';
  const gaps = gapsOf(form, assessment).filter((gap) => gap !== 'confirmation');
  const cautions = recordedCautions(assessment).map((hazard) => hazardText(hazard, localizer));

  return (
    <Section title={t('lmraForm.coming')}>
      {isStop && (
        <Column background="stop" gap="m" padding="l" style={{ borderRadius: radius.card }}>
          <Row gap="s">
            <Icon name={TONES.stop.icon} color="onStop" size="header" />
            <Text variant="heading" color="onStop">
              {t('lmra.result.stop')}
            </Text>
          </Row>
          <StopReasons assessment={assessment} />
        </Column>
      )}
      {!isStop && gaps.length === 0 && (
        <Notice
          tone={cautions.length > 0 ? 'caution' : 'go'}
          title={t('lmra.result.go')}
          detail={cautions.join('\n') || undefined}
        />
      )}
      {gaps.length > 0 && (
        <Notice
          tone="unknown"
          title={t(isStop ? 'lmraForm.stillMissing' : 'lmraForm.noResult')}
          detail={gaps.map((gap) => gapText(gap, form, t)).join('\n')}
        />
      )}
    </Section>
  );
}
