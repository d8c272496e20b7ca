import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountFields } from './CountFields';
import { JointFields } from './JointFields';
import { MovedBolts } from './MovedBolts';
import { OtherToolFields } from './OtherToolFields';
import { PressurePanel } from './PressurePanel';
import { TorqueAndTool } from './TorqueAndTool';
import { useBoltForm } from '../../hooks/bolts/useBoltForm';
import type { EntrySlot } from '../../hooks/sheet/useEntryForm';
import type { BoltEntry } from '../../types/boltEntry';
import type { Wrench } from '../../types/torque';
import { EntryFrame } from '../common/EntryFrame';

interface Props {
  slot: EntrySlot<'bolts'>;
  jobDay: string;
  last: BoltEntry | undefined;
  wrenches: Wrench[];
  onNext: () => void;
}

export function BoltEditor({ slot, jobDay, last, wrenches, onNext }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useBoltForm(slot, last, wrenches);

  return (
    <EntryFrame
      form={form}
      nextLabel={t('bolts.next')}
      deleteLabel={t('bolts.delete')}
      deleteQuestion={t('bolts.deleteQuestion')}
      onNext={onNext}
    >
      <JointFields form={form} />
      <TorqueAndTool form={form} wrenches={wrenches} />
      {form.input.isOtherTool ? (
        <OtherToolFields form={form} jobDay={jobDay} />
      ) : (
        <PressurePanel form={form} jobDay={jobDay} />
      )}
      <CountFields form={form} />
      <MovedBolts jobId={slot.jobId} entryId={slot.id} input={form.input} />
    </EntryFrame>
  );
}
