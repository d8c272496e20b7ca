import type { ReactElement } from 'react';

import { Panel } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Reading } from '../../components/Reading';
import { Text } from '../../components/Text';
import { TONES } from '../../components/tones';
import type { BoltForm } from '../../hooks/bolts/useBoltForm';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { calibrationStatus } from '../../i18n/wrenchFacts';
import { hasWrenchChanged, pressureOf } from '../../rules/bolts/input';
import { parseNumber } from '../../rules/typedNumber';
import { space } from '../../theme/metrics';

const STRIP_COLORS = {
  go: { background: 'panelRaised', color: 'panelGo' },
  caution: { background: 'cautionSoft', color: 'caution' },
  unknown: { background: 'panelRaised', color: 'onPanelMuted' },
} as const;

interface Strip {
  tone: keyof typeof STRIP_COLORS;
  label: string;
}

export function PressurePanel({ form, jobDay }: { form: BoltForm; jobDay: string }): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { input, wrench } = form;
  const torqueNm = parseNumber(input.torque).value;
  const pressure = pressureOf(input);

  function describeTool(): Strip {
    const calibration = calibrationStatus(input.calibratedUntil, jobDay, localizer);
    if (calibration?.tone === 'caution') return calibration;
    if (!wrench && !pressure) return { tone: 'unknown', label: t('bolts.needsWrench') };
    if (torqueNm === null) return { tone: 'unknown', label: t('bolts.needsTorque') };
    if (!pressure) return { tone: 'unknown', label: t('bolts.noPressure') };

    return calibration ?? { tone: 'unknown', label: t('bolts.noCalibration') };
  }

  const { tone, label } = describeTool();
  const { background, color } = STRIP_COLORS[tone];

  return (
    <>
      <Panel aria-live="polite">
        <Row wrap align="flex-end" justify="space-between" paddingX="xl" paddingY="m">
          <Reading
            label={t('torque.setPump')}
            value={format.plainNumber(pressure?.value ?? null)}
            unit={pressure?.unit ?? wrench?.pressureUnit ?? 'bar'}
          />
          <Text variant="caption" color="onPanelMuted" style={{ paddingBottom: space.s }}>
            {input.tool}
          </Text>
        </Row>
        <Column background={background} paddingX="xl" paddingY="m">
          <IconLine icon={TONES[tone].icon} color={color}>
            {label}
          </IconLine>
        </Column>
      </Panel>
      {wrench && hasWrenchChanged(input, wrench) && (
        <Notice
          tone="caution"
          title={t('bolts.wrenchChanged')}
          action={{ label: t('bolts.useCurrentWrench'), onPress: () => form.chooseWrench(wrench) }}
        />
      )}
    </>
  );
}
