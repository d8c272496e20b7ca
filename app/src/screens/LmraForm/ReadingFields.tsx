import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import type { SetField } from '../../hooks/lmra/useLmraForm';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { hasHazard, parseReading } from '../../rules/lmra/wind';
import { parseLimit } from '../../rules/weather/limit';
import {
  READING_SOURCES,
  type Assessment,
  type LmraForm,
  type MeasuredGust,
  type StopReason,
} from '../../types/lmra';
import type { Tone } from '../../types/tone';
import { SpeedField } from '../common/SpeedField';

/** These reasons for a stop tell the crew to type a reading. */
const REASONS_NEEDING_READING: StopReason[] = ['gustUnknown', 'earlierReading'];

interface Props {
  form: LmraForm;
  assessment: Assessment;
  set: SetField;
}

/**
 * The fields for a measured gust stay collapsed until a reading is needed or the user opens them.
 */
export function ReadingFields({ form, assessment, set }: Props): ReactElement {
  const { t, format } = useLocalizer();
  const [wasOpened, setWasOpened] = useState(false);
  const { gust, typedAt, source, note } = form.reading;
  const isLift = form.activity === 'crane';
  const isNearLimit = hasHazard(assessment, 'nearLimit') && !isLift;
  const isNeeded =
    isLift ||
    isNearLimit ||
    assessment.reasons.some((reason) => REASONS_NEEDING_READING.includes(reason));
  const isOpen = wasOpened || isNeeded || gust !== '' || note !== '';
  const mayOverruleWarning =
    hasHazard(assessment, 'windWarning') && !hasHazard(assessment, 'severeWindWarning');

  if (!isOpen) {
    return (
      <Button
        variant="soft"
        icon="speedometer"
        label={t('lmraForm.enterReading')}
        onPress={() => setWasOpened(true)}
      />
    );
  }

  function type(field: 'reading.gust' | 'reading.note', text: string): void {
    setWasOpened(true);
    set(field, text);
  }

  return (
    <Card gap="s" padding="l">
      {isNearLimit && (
        <Notice
          tone="caution"
          title={t('lmraForm.nearLimit')}
          detail={t('lmraForm.nearLimitHint')}
        />
      )}
      {mayOverruleWarning && <Notice tone="caution" title={t('lmraForm.warningHint')} />}
      {isLift && (
        <SpeedField
          label={t('lmraForm.liftLimit')}
          text={form.liftLimit}
          parse={parseLimit}
          onChange={(text) => set('liftLimit', text)}
        />
      )}
      <SpeedField
        label={t('lmra.measured')}
        aside={
          typedAt && gust !== '' ? t('lmra.entered', { time: format.time(typedAt) }) : undefined
        }
        autoFocus={wasOpened && gust === '' && note === ''}
        text={gust}
        parse={parseReading}
        onChange={(text) => type('reading.gust', text)}
      />
      <Section title={t('lmraForm.source')}>
        <Choices
          perRow={2}
          label={t('lmraForm.source')}
          options={READING_SOURCES}
          getOptionLabel={(option) => t(`readingSources.${option}`)}
          value={source}
          onChange={(option) => set('reading.source', option)}
        />
      </Section>
      {assessment.reading && (
        <Notice
          tone={STANDING_TONES[assessment.reading.standing]}
          title={t(`lmra.standing.${assessment.reading.standing}`)}
        />
      )}
      <Field
        multiline
        label={t('lmra.windNote')}
        value={note}
        onChangeText={(text) => type('reading.note', text)}
      />
    </Card>
  );
}

const STANDING_TONES: Record<MeasuredGust['standing'], Tone> = {
  clears: 'go',
  aboveLimit: 'stop',
  wrongSource: 'caution',
  outdated: 'caution',
  superseded: 'caution',
  severeWarning: 'caution',
  iced: 'caution',
  needsNote: 'caution',
  noLimit: 'unknown',
};
