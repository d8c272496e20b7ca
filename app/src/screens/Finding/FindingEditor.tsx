import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BladeFields } from './BladeFields';
import { ComponentField } from './ComponentField';
import { FindingDock } from './FindingDock';
import { FindingPhotos } from './FindingPhotos';
import { OwnFindingActions } from './OwnFindingActions';
import { Choices } from '../../components/Choices';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useFindingForm } from '../../hooks/findings/useFindingForm';
import {
  type EditableFinding,
  type FindingDetails,
  type FindingInput,
  SEVERITIES,
} from '../../types/finding';
import type { Job } from '../../types/job';
import { OptionalDayField } from '../common/OptionalDayField';

interface Props {
  job: Job;
  /** The form shows `start` until the finding is saved. */
  start: FindingInput;
  saved: EditableFinding | undefined;
  onNext: (last: FindingDetails) => void;
  onDelete: () => void;
  onDone: () => void;
}

export function FindingEditor({
  job,
  start,
  saved,
  onNext,
  onDelete,
  onDone,
}: Props): ReactElement {
  const { t } = useTranslation();
  const form = useFindingForm({ jobId: job.id, start, saved });
  const { details, change } = form;
  const isOnBlade = details.component === 'blade';

  // A finding on a blade needs no description, so there the field comes after the choices.
  const descriptionField = (
    <Field
      multiline
      label={t('findingForm.description')}
      aside={isOnBlade ? t('common.optional') : undefined}
      placeholder={t('findingForm.descriptionPlaceholder')}
      invalid={form.obstacle === 'description'}
      value={details.description}
      onChangeText={(description) => change({ description })}
    />
  );

  return (
    <>
      <ScrollBody>
        {saved && !saved.isFoundInJob && (
          <Notice
            tone="unknown"
            icon="history"
            title={t(`finding.states.${saved.state}`)}
            detail={t('findingForm.earlierHint')}
          />
        )}
        <ComponentField details={details} onChange={change} />
        {isOnBlade ? (
          <BladeFields form={form} rotorDiameterM={job.turbine.rotorDiameterM} />
        ) : (
          descriptionField
        )}
        <Section title={t('findingForm.severity')}>
          <Choices
            dense
            perRow={2}
            label={t('findingForm.severity')}
            options={SEVERITIES}
            getOptionLabel={(severity) => t(`finding.severities.${severity}`)}
            getOptionIcon={(severity) => (severity === 'major' ? 'alert-octagon' : 'alert')}
            stopOption="major"
            value={details.severity}
            onChange={(severity) => change({ severity })}
          />
        </Section>
        <FindingPhotos jobId={job.id} photoIds={form.photoIds} onChange={form.changePhotos} />
        {isOnBlade && descriptionField}
        <Field
          multiline
          label={t('findingForm.action')}
          aside={t('common.optional')}
          placeholder={t('findingForm.actionPlaceholder')}
          value={details.action}
          onChangeText={(action) => change({ action })}
        />
        <OptionalDayField
          label={t('findingForm.dueDate')}
          removeLabel={t('findingForm.removeDueDate')}
          day={details.dueDate}
          onChange={(dueDate) => change({ dueDate })}
        />
        {saved?.isFoundInJob && (
          <OwnFindingActions jobId={job.id} finding={saved} onDelete={onDelete} />
        )}
      </ScrollBody>
      <FindingDock form={form} onNext={() => onNext(details)} onDone={onDone} />
    </>
  );
}
