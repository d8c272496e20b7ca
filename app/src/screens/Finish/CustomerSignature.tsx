import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignatureFields } from './SignatureFields';
import { SignatureSection } from './SignatureSection';
import { Choices } from '../../components/Choices';
import { useConfirmDeleteSignature } from '../../hooks/signatures/useConfirmDeleteSignature';
import type { SignatureForm } from '../../hooks/signatures/useSignatureForm';
import { isDrawn } from '../../rules/signatures';

const PRESENCES = ['signs', 'absent'] as const;
type Presence = (typeof PRESENCES)[number];

interface Props {
  form: SignatureForm;
  showsErrors: boolean;
}

/** A second tap clears the choice, since a job can also be finished with neither. */
export function CustomerSignature({ form, showsErrors }: Props): ReactElement {
  const { t } = useTranslation();
  const confirmDelete = useConfirmDeleteSignature();
  const [presence, setPresence] = useState(savedPresence(form));

  function choose(tapped: Presence): void {
    const chosen = tapped === presence ? null : tapped;
    const apply = () => {
      setPresence(chosen);
      form.reset({ isAbsent: chosen === 'absent' });
    };

    if (hasSigned(form)) confirmDelete(apply);
    else apply();
  }

  return (
    <SignatureSection form={form}>
      <Choices
        label={t('signature.of.customer')}
        perRow="fit"
        options={PRESENCES}
        getOptionLabel={(option) => t(`signature.presence.${option}`)}
        value={presence}
        onChange={choose}
      />
      {presence === 'signs' && <SignatureFields form={form} showsErrors={showsErrors} />}
    </SignatureSection>
  );
}

function hasSigned({ signature, isOutdated }: SignatureForm): boolean {
  return isDrawn(signature) || isOutdated;
}

function savedPresence(form: SignatureForm): Presence | null {
  if (form.signature.isAbsent) return 'absent';

  return hasSigned(form) || form.signature.name !== '' ? 'signs' : null;
}
