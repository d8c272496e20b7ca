import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { Section } from '../../components/Section';
import { useConfirmDeleteSignature } from '../../hooks/signatures/useConfirmDeleteSignature';
import type { SignatureForm } from '../../hooks/signatures/useSignatureForm';

/** The notices stand below the pad, so that it does not move between two strokes. */
export function SignatureSection({
  form,
  children,
}: PropsWithChildren<{ form: SignatureForm }>): ReactElement {
  const { t } = useTranslation();
  const confirmDelete = useConfirmDeleteSignature();

  function deleteOld(): void {
    confirmDelete(() => form.changeStrokes([]));
  }

  return (
    <Section title={t(`signature.of.${form.signature.role}`)} aside={t('common.optional')}>
      {children}
      {form.isOutdated && (
        <Notice
          tone="caution"
          title={t('signature.changed')}
          detail={t('signature.changedHint')}
          action={{ label: t('signature.deleteOld'), onPress: deleteOld }}
        />
      )}
      {form.saveError && <SaveErrorNotice error={form.saveError} onRetry={form.retry} />}
    </Section>
  );
}
