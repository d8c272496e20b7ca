import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { Field } from '../../components/Field';
import { Column } from '../../components/Layout';
import type { TimeForm } from '../../hooks/times/useTimeForm';
import { SEASONS } from '../../rules/times/input';
import { parseTime } from '../../rules/times/typedTime';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';

interface Props {
  form: TimeForm;
  field: 'from' | 'to';
  isNowDisabled?: boolean;
  onNow: () => void;
}

export function ClockField({ form, field, isNowDisabled, onNow }: Props): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const [isTyping, setIsTyping] = useState(false);
  const { text, season } = form.input[field];
  const { problem, isRepeated } = form.parsed[field];

  // "073" is no mistake while it may still become "0730".
  const isUnfinished = problem === 'noStart' || (isTyping && parseTime(`${text}0`) !== null);
  const showsProblem = problem !== null && (form.hasTriedToFinish || !isUnfinished);

  return (
    <Column gap="s" style={{ flexGrow: 1, flexBasis: isCompact ? '100%' : '40%' }}>
      <Field
        label={t(`timeForm.${field}`)}
        aside={field === 'to' && text === '' ? t('timeForm.canWait') : undefined}
        variant="figure"
        inputMode="decimal"
        placeholder="––:––"
        selectTextOnFocus
        value={isTyping ? text : (parseTime(text) ?? text)}
        error={showsProblem ? t(`timeForm.problems.${problem}`) : undefined}
        onChangeText={(typed) => {
          setIsTyping(true);
          form.change({ [field]: { text: typed, season } });
        }}
        onBlur={() => setIsTyping(false)}
      />
      {isRepeated && (
        <Choices
          label={t('timeForm.season')}
          options={SEASONS}
          perRow="fit"
          getOptionLabel={(option) => t(`timeForm.${option}`)}
          value={season}
          onChange={(chosen) => form.change({ [field]: { text, season: chosen } })}
        />
      )}
      <Button
        variant="soft"
        label={t(`timeForm.now.${field}`)}
        disabled={isNowDisabled}
        onPress={onNow}
      />
    </Column>
  );
}
