import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { NotSaved } from '../../components/NotSaved';
import { useJobNotes } from '../../hooks/useJobs';
import type { Job } from '../../types/job';

export function Notes({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { text, type, hasFailed, retry } = useJobNotes(job);

  return (
    <>
      <Field
        multiline
        label={t('jobs.notes')}
        aside={hasFailed ? undefined : t('common.savedAsTyped')}
        placeholder={t('jobs.notesPlaceholder')}
        value={text}
        onChangeText={type}
      />
      {hasFailed && <NotSaved onRetry={retry} />}
    </>
  );
}
