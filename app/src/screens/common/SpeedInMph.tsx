import type { ReactElement } from 'react';

import { Text } from '../../components/Text';
import { useSettings } from '../../contexts/SettingsContext';
import { useFormat } from '../../i18n/LocaleProvider';
import { parseNumber } from '../../rules/typedNumber';

interface Props {
  typed: string;
  align?: 'center';
}

/** Wind is always typed in m/s. This line shows someone who thinks in mph what they have typed. */
export function SpeedInMph({ typed, align }: Props): ReactElement | null {
  const format = useFormat();
  const { units } = useSettings();
  const speedMs = parseNumber(typed, { min: 0 }).value;
  if (units === 'metric' || speedMs === null) return null;

  return (
    <Text variant="figure" align={align} aria-live="polite">
      = {format.speed(speedMs)}
    </Text>
  );
}
