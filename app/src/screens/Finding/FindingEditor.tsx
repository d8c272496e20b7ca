import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BladeFields } from './BladeFields';
import { ComponentField } from './ComponentField';
import { DueDateField } from './DueDateField';
import { FindingDock } from './FindingDock';
import { FindingPhotos } from './FindingPhotos';
import { Choices } from '../../components/Choices';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { useConfirm } from '../../hooks/common/useConfirm';
import { useFindingForm } from '../../hooks/findings/useFindingForm';
import type { FindingDraft } from '../../rules/findingDraft';
import { type FindingDetails, type JobFinding, SEVERITIES } from '../../types/finding';
import type { Job } from '../../types/job';

interface Props {
  job: Job;
  finding: FindingDraft;
  /** A finding has no state until it is saved. */
  state: JobFinding['state'] | undefined;
  onNext: (last: FindingDetails) => void;
  onDelete: () => void;
  onDone: () => void;
}

export function FindingEditor({
  job,
  finding,
  state,
  onNext,
  onDelete,
  onDone,
}: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const form = useFindingForm({ jobId: job.id, finding, isSaved: state !== undefined });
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
        {state && state !== 'new' && (
          <Notice
            tone="unknown"
            icon="history"
            title={t(`finding.states.${state}`)}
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
        <DueDateField day={details.dueDate} onChange={(dueDate) => change({ dueDate })} />
        {state === 'new' && (
          <TextButton
            icon="trash-can-outline"
            color="stop"
            label={t('findingForm.delete')}
            onPress={() =>
              confirm(
                {
                  title: t('findingForm.deleteTitle'),
                  message: t('findingForm.deleteMessage'),
                  action: 'delete',
                },
                onDelete,
              )
            }
          />
        )}
      </ScrollBody>
      <FindingDock form={form} onNext={() => onNext(details)} onDone={onDone} />
    </>
  );
}
