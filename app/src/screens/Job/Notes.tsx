import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { NotSaved } from '../../components/NotSaved';
import type { SavedText } from '../../hooks/useSavedText';

export function Notes({ notes }: { notes: SavedText }): ReactElement {
  const { t } = useTranslation();
  const { text, type, saveError, retry } = notes;

  return (
    <>
      <Field
        multiline
        label={t('jobs.notes')}
        aside={saveError ? undefined : t('common.savedAsTyped')}
        placeholder={t('jobs.notesPlaceholder')}
        value={text}
        onChangeText={type}
      />
      {saveError && <NotSaved error={saveError} onRetry={retry} />}
    </>
  );
}
