import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerSignature } from './CustomerSignature';
import { FinishDock } from './FinishDock';
import { SignatureFields } from './SignatureFields';
import { SignatureSection } from './SignatureSection';
import { StateLeftChoice } from './StateLeftChoice';
import { Unfinished } from './Unfinished';
import { ScrollBody } from '../../components/Screen';
import { SmallPrint } from '../../components/SmallPrint';
import { useSettings } from '../../contexts/SettingsContext';
import { useConfirmLeave } from '../../hooks/common/useConfirmLeave';
import { useChangeJob } from '../../hooks/jobs/useJobs';
import { useOwnCrew } from '../../hooks/lmra/useLmras';
import { useSignatureForm } from '../../hooks/signatures/useSignatureForm';
import type { SignedJob } from '../../rules/signatures';

export function FinishForm({ saved }: { saved: SignedJob }): ReactElement {
  const { t } = useTranslation();
  const change = useChangeJob(saved.job.id);
  // A state that is being saved counts already, or it would outdate a signature that is drawn meanwhile.
  const job = change.isPending ? { ...saved.job, ...change.variables } : saved.job;
  const records = { ...saved, job };
  const settings = useSettings();
  const firstOfCrew = useOwnCrew(job.id).data?.[0];
  const technician = useSignatureForm(records, 'technician', settings.technician || firstOfCrew);
  const customer = useSignatureForm(records, 'customer');
  const [showsErrors, setShowsErrors] = useState(false);

  useConfirmLeave(technician.saveError !== null || customer.saveError !== null);

  return (
    <>
      <ScrollBody>
        <StateLeftChoice
          value={job.stateLeft}
          onChange={(stateLeft) => change.mutate({ stateLeft })}
        />
        <Unfinished records={records} />
        <SignatureSection form={technician}>
          <SignatureFields form={technician} showsErrors={showsErrors} />
        </SignatureSection>
        <CustomerSignature form={customer} showsErrors={showsErrors} />
        <SmallPrint>{t('signature.covers')}</SmallPrint>
      </ScrollBody>
      <FinishDock
        job={job}
        forms={[technician, customer]}
        showsErrors={showsErrors}
        onInvalid={() => setShowsErrors(true)}
      />
    </>
  );
}
