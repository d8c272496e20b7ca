import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { StopReasons } from '../../components/jobs/StopReasons';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TONES } from '../../components/tones';
import { gapText } from '../../i18n/lmra/gapText';
import { comingResult } from '../../rules/lmra/assess';
import { gapsOf } from '../../rules/lmra/gaps';
import { radius } from '../../theme/metrics';
import type { Assessment, LmraForm } from '../../types/lmra';

/** A stop shows as soon as there is a reason. A go shows only once nothing but the toggle is missing. */
export function ComingResult({
  form,
  assessment,
}: {
  form: LmraForm;
  assessment: Assessment;
}): ReactElement {
  const { t } = useTranslation();
  const isStop = comingResult(assessment) === 'stop';
  const gaps = gapsOf(form).filter((gap) => gap !== 'confirmation');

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
      {!isStop && gaps.length === 0 && <Notice tone="go" title={t('lmra.result.go')} />}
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
