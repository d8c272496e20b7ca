import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Input } from '../../components/Input';
import { Column, Row } from '../../components/Layout';
import { ListItemText } from '../../components/ListItemText';
import { NumberError } from '../../components/NumberError';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/LocaleProvider';
import { parseLimit, steppedLimit } from '../../rules/weather/limit';
import { SpeedInMph } from '../common/SpeedInMph';

interface Props {
  label: string;
  detail?: string;
  limitMs: number;
  onChange: (limitMs: number) => void;
}

/** Limits are typed in m/s whatever the chosen units, because control rooms give them that way. */
export function LimitStepper({ label, detail, limitMs, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [typing, setTyping] = useState<{ text: string; limitBeforeMs: number } | null>(null);

  // Invalid text restores the limit from before the edit. Otherwise typing "35", which is refused,
  // would leave the limit at the valid "3".
  function changeText(text: string): void {
    const limitBeforeMs = typing?.limitBeforeMs ?? limitMs;
    setTyping({ text, limitBeforeMs });
    onChange(parseLimit(text).value ?? limitBeforeMs);
  }

  function stepButton(step: 1 | -1): ReactElement {
    const nextMs = steppedLimit(limitMs, step);

    return (
      <IconButton
        icon={step === 1 ? 'plus' : 'minus'}
        label={t(step === 1 ? 'settings.raise' : 'settings.lower', { label })}
        color="primary"
        background="primarySoft"
        repeatable
        disabled={nextMs === null}
        onPress={() => {
          setTyping(null);
          onChange(nextMs ?? limitMs);
        }}
      />
    );
  }

  const shownText = typing?.text ?? format.number(limitMs, 1);
  const problem = typing && parseLimit(typing.text).problem;
  return (
    <Column gap="s" paddingX="l" paddingY="m">
      <Row>
        <ListItemText title={label} detail={detail} />
      </Row>
      <Row align="stretch" gap="s">
        {stepButton(-1)}
        <Column grow>
          <Input
            aria-label={label}
            variant="figure"
            inputMode="decimal"
            selectTextOnFocus
            value={shownText}
            invalid={problem !== null}
            after={<Text color="textMuted">m/s</Text>}
            onChangeText={changeText}
            onBlur={() => problem === null && setTyping(null)}
          />
        </Column>
        {stepButton(1)}
      </Row>
      <SpeedInMph typed={shownText} align="center" />
      {problem && (
        <NumberError
          problem={problem}
          consequence={t('settings.limitStays', { limit: format.number(limitMs, 1) })}
          onCorrect={changeText}
        />
      )}
    </Column>
  );
}
