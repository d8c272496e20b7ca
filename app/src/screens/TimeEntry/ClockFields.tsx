import type { ReactElement } from 'react';

import { ClockField } from './ClockField';
import { Row } from '../../components/Layout';
import { useServices } from '../../contexts/ServicesContext';
import type { TimeForm } from '../../hooks/times/useTimeForm';
import { berlinDay } from '../../rules/berlin';
import { DAY_MILLIS } from '../../rules/time';
import { entryStart } from '../../rules/times/duration';
import { clockInputAt } from '../../rules/times/now';

export function ClockFields({ form }: { form: TimeForm }): ReactElement {
  const { now } = useServices();
  const { input, parsed, change } = form;

  // An end has no day of its own, so it cannot be now if the start is a day or more ago.
  function canEndNow(): boolean {
    if (parsed.entry === null) return input.day === berlinDay(now());

    const elapsedMillis = now().getTime() - entryStart(parsed.entry).getTime();

    return elapsedMillis >= 0 && elapsedMillis < DAY_MILLIS;
  }

  return (
    <Row wrap align="flex-start" gap="m">
      <ClockField
        form={form}
        field="from"
        onNow={() => change({ day: berlinDay(now()), from: clockInputAt(now()) })}
      />
      <ClockField
        form={form}
        field="to"
        isNowDisabled={!canEndNow()}
        onNow={() => change({ to: clockInputAt(now()) })}
      />
    </Row>
  );
}
