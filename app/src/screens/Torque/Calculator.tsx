import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ResultOnKeyboard } from './ResultOnKeyboard';
import { Panel } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Reading, type ReadingProps } from '../../components/Reading';
import { ScrollBody } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useChangeTorqueEntries, useTorqueEntries } from '../../contexts/TorqueContext';
import { space } from '../../theme/metrics';
import { TORQUE_MODES, type TorqueMode } from '../../types/torque';

const MODE_ICONS: Record<TorqueMode, IconName> = {
  convert: 'swap-horizontal',
  extension: 'wrench-outline',
  multiplier: 'cog-clockwise',
  hydraulic: 'gauge',
};

interface Props extends PropsWithChildren {
  result: ReadingProps;
  /** This text is shown beside the result. */
  aside?: string;
  drawing?: ReactNode;
  /** This text says how the result is calculated, or which input is still missing. */
  explanation: string;
}

/** Lays out what all modes share: the choice of mode, and the result above the mode's fields. */
export function Calculator({ result, aside, drawing, explanation, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { mode } = useTorqueEntries();
  const change = useChangeTorqueEntries();

  return (
    <>
      <ScrollBody>
        <Segments
          label={t('torque.mode')}
          options={TORQUE_MODES}
          icons={MODE_ICONS}
          getOptionLabel={(option) => t(`torque.modes.${option}`)}
          value={mode}
          onChange={(chosen) => change({ mode: chosen })}
        />
        <Panel>
          <Column paddingX="xl" paddingY="m">
            <Row wrap align="flex-end" justify="space-between" aria-live="polite">
              <Reading {...result} />
              {aside !== undefined && (
                <Text color="onPanelMuted" style={{ paddingBottom: space.s }}>
                  {aside}
                </Text>
              )}
            </Row>
            {drawing}
          </Column>
          <Column background="panelRaised" paddingX="xl" paddingY="m">
            <Text variant="caption" color="onPanelMuted">
              {explanation}
            </Text>
          </Column>
        </Panel>
        {children}
      </ScrollBody>
      <ResultOnKeyboard {...result} />
    </>
  );
}
