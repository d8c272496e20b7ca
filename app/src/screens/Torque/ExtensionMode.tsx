import type { ReactElement } from 'react';

import { SettingCalculator, type WrenchSetting } from './SettingCalculator';
import { EntryField, TorqueAndUnit } from './TorqueFields';
import { Hint } from '../../components/Hint';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { WrenchDrawing } from '../../components/WrenchDrawing';
import { useTorqueEntries } from '../../contexts/TorqueContext';
import type { Format } from '../../i18n/createLocalizer';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { parseTorqueFields, MIN_USUAL_WRENCH_MM } from '../../rules/torque/fields';
import { settingWithExtension } from '../../rules/torque/formulas';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import type { TorqueEntries } from '../../types/torque';

export function ExtensionMode(): ReactElement {
  const { t, format } = useLocalizer();
  const entries = useTorqueEntries();
  const { length, extension, angle } = parseTorqueFields(entries);
  const half = { flexGrow: 1, flexBasis: useIsCompactLayout() ? '100%' : '40%' } as const;

  return (
    <SettingCalculator
      setting={settingOf(entries, format)}
      drawing={
        <WrenchDrawing
          lengthMm={length.value}
          extensionMm={extension.value}
          angleDeg={angle.value}
        />
      }
    >
      <TorqueAndUnit label={t('torque.required')} />
      <Row wrap align="flex-start" gap="s">
        <Column style={half}>
          <EntryField name="length" label={t('torque.length')} unit="mm" />
        </Column>
        <Column style={half}>
          <EntryField name="extension" label={t('torque.extension')} unit="mm" />
        </Column>
      </Row>
      {length.value !== null && length.value < MIN_USUAL_WRENCH_MM && extension.value !== null && (
        <Notice tone="caution" title={t('torque.shortWrench')} />
      )}
      <EntryField
        name="angle"
        label={t('torque.angle')}
        aside={t('torque.angleHint')}
        unit="°"
        placeholder="0"
      />
      <Hint>{t('torque.extensionHint')}</Hint>
    </SettingCalculator>
  );
}

function settingOf(entries: TorqueEntries, { plainNumber }: Format): WrenchSetting | null {
  const { torque, length, extension, angle } = parseTorqueFields(entries);
  if (torque.problem || length.problem || extension.problem || angle.problem) return null;

  const lever = { lengthMm: length.value, extensionMm: extension.value, angleDeg: angle.value };
  const cosine = angle.value === 0 ? '' : ` × cos ${plainNumber(angle.value)}°`;
  const fullLength = `${plainNumber(length.value)} + ${plainNumber(extension.value)}${cosine}`;

  return {
    torque: settingWithExtension(torque.value, lever),
    formula: `${plainNumber(torque.value)} ${entries.unit} × ${plainNumber(length.value)} ÷ (${fullLength})`,
  };
}
