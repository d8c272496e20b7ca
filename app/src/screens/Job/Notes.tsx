import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import type { AutosavedText } from '../../hooks/common/useAutosavedText';

export function Notes({ notes }: { notes: AutosavedText }): ReactElement {
  const { t } = useTranslation();
  const { text, changeText, saveError, retry } = notes;

  return (
    <>
      <Field
        multiline
        label={t('jobs.notes')}
        aside={saveError ? undefined : t('common.savedAsTyped')}
        placeholder={t('jobs.notesPlaceholder')}
        value={text}
        onChangeText={changeText}
      />
      {saveError && <SaveErrorNotice error={saveError} onRetry={retry} />}
    </>
  );
}
