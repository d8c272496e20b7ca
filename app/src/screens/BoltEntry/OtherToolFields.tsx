import type { ReactElement } from 'react';

import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import type { BoltForm } from '../../hooks/bolts/useBoltForm';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { calibrationStatus } from '../../i18n/wrenchFacts';
import { OptionalDayField } from '../common/OptionalDayField';

/** A tool without a chart, such as a torque wrench, has a typed name and date. */
export function OtherToolFields({
  form,
  jobDay,
}: {
  form: BoltForm;
  jobDay: string;
}): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { input, change } = form;
  const calibration = calibrationStatus(input.calibratedUntil, jobDay, localizer);

  return (
    <>
      <Field
        label={t('bolts.toolName')}
        placeholder={t('wrenches.namePlaceholder')}
        autoCorrect={false}
        value={input.tool}
        onChangeText={(tool) => change({ tool })}
      />
      <OptionalDayField
        label={t('calibration.label')}
        removeLabel={t('calibration.remove')}
        day={input.calibratedUntil}
        onChange={(calibratedUntil) => change({ calibratedUntil })}
      />
      {calibration?.tone === 'caution' && <Notice tone="caution" title={calibration.label} />}
    </>
  );
}
