import { type ReactElement, useState } from 'react';

import { FailureFrame } from './FailureFrame';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { NumberField } from '../../components/NumberField';
import { ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useServices } from '../../contexts/ServicesContext';
import type { LostLimitsProps } from '../../contexts/SettingsContext';
import { useShowToast } from '../../contexts/ToastContext';
import { failureMessage } from '../../i18n/failureMessage';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { parseLimit } from '../../rules/weather/limit';
import { LIMIT_NAMES, parseLimits } from '../../rules/windLimits';

export function LostLimitsScreen(props: LostLimitsProps): ReactElement {
  return (
    <FailureFrame services={useServices()}>
      <LimitsForm {...props} />
    </FailureFrame>
  );
}

/** The fields start empty, so that a default cannot be confirmed unread. */
function LimitsForm({ onSave, onRetry }: LostLimitsProps): ReactElement {
  const { t } = useLocalizer();
  const showToast = useShowToast();
  const [typed, setTyped] = useState({ windLimitMs: '', roof: '', hub: '', rope: '' });
  const limits = parseLimits(typed);

  function save(): void {
    if (limits === null) return;

    onSave(limits).catch((error: unknown) =>
      showToast({ message: failureMessage(t, t('common.saveFailed'), error) }),
    );
  }

  return (
    <ScrollBody>
      <Column gap="s" paddingY="s">
        <Text role="heading" variant="heading">
          {t('damage.limitsTitle')}
        </Text>
        <Text color="textMuted">{t('damage.limitsHint')}</Text>
      </Column>
      {LIMIT_NAMES.map((name) => (
        <NumberField
          key={name}
          label={name === 'windLimitMs' ? t('settings.windLimit') : t(`activities.${name}`)}
          unit="m/s"
          value={typed[name]}
          problem={parseLimit(typed[name]).problem}
          onChangeText={(text) => setTyped({ ...typed, [name]: text })}
        />
      ))}
      <Button label={t('damage.saveLimits')} disabled={limits === null} onPress={save} />
      <Button label={t('damage.readAgain')} variant="outline" onPress={onRetry} />
    </ScrollBody>
  );
}
