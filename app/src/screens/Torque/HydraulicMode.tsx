import type { ReactElement } from 'react';

import { Calculator } from './Calculator';
import { TorqueAndUnit } from './TorqueFields';
import { WrenchList } from './WrenchList';
import { FieldError } from '../../components/FieldError';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { useTorqueEntries } from '../../contexts/TorqueContext';
import { useNow } from '../../hooks/common/useNow';
import { useWrenches } from '../../hooks/tools/useWrenches';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { betweenRows, calibrationStatus, chartRange } from '../../i18n/wrenchFacts';
import { berlinDay } from '../../rules/berlin';
import { parseTorqueFields } from '../../rules/torque/fields';
import { pumpSetting } from '../../rules/torque/pressure';

export function HydraulicMode(): ReactElement {
  const query = useWrenches();

  const wrenches = query.data ?? [];
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const entries = useTorqueEntries();
  const torque = parseTorqueFields(entries).torque.value;

  // With several wrenches the user must choose, because the wrong chart gives a plausible but wrong
  // pressure.
  const isOnlyChoice = wrenches.length === 1 && entries.wrenchId === null;
  const wrench = isOnlyChoice ? wrenches[0] : wrenches.find(({ id }) => id === entries.wrenchId);
  const setting = wrench && torque !== null ? pumpSetting(wrench, torque, entries.unit) : null;
  const today = berlinDay(useNow());
  const calibration = calibrationStatus(wrench?.calibratedUntil ?? null, today, localizer);

  function explainResult(): string {
    if (!wrench) return t(wrenches.length === 0 ? 'wrenches.addFirst' : 'wrenches.choose');
    if (torque === null) return t('torque.fillIn');

    return setting ? betweenRows(wrench, setting, localizer) : t('wrenches.beyondChart');
  }

  return (
    <Calculator
      result={{
        label: t('torque.setPump'),
        value: format.plainNumber(setting?.pressure ?? null),
        unit: wrench?.pressureUnit ?? 'bar',
      }}
      aside={wrench?.name}
      explanation={explainResult()}
    >
      {calibration?.tone === 'caution' && <Notice tone="caution" title={calibration.label} />}
      <TorqueAndUnit label={t('torque.required')} />
      {wrench && torque !== null && !setting && (
        <FieldError
          message={t('wrenches.coversOnly', { range: chartRange(wrench, entries.unit, localizer) })}
        />
      )}
      <QueryBoundary query={query}>
        {(saved) => <WrenchList wrenches={saved} chosen={wrench} />}
      </QueryBoundary>
    </Calculator>
  );
}
