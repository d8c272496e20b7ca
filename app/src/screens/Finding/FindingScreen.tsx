import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FindingEditor } from './FindingEditor';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { useServices } from '../../contexts/ServicesContext';
import { useDeleteFinding, useJobFindings } from '../../hooks/findings/useFindings';
import { detailsAfter } from '../../rules/findings/input';
import type { EditableFinding, FindingInput } from '../../types/finding';
import type { Job } from '../../types/job';
import type { ScreenProps } from '../../types/navigation';
import { JobHeader } from '../common/JobHeader';
import { WithJob } from '../common/WithJob';

export function FindingScreen({ navigation, route }: ScreenProps<'Finding'>): ReactElement {
  const { t } = useTranslation();
  const { newId } = useServices();
  const { jobId, findingId, newFindingId, photoId, prefill } = route.params;
  const [id] = useState(() => findingId ?? newFindingId ?? newId());
  const query = useJobFindings(jobId);
  const remove = useDeleteFinding(jobId);

  function startOfNew(findings: EditableFinding[]): FindingInput {
    const last = findings.filter(({ isFoundInJob }) => isFoundInJob).at(-1);

    return {
      id,
      details: { ...detailsAfter(last?.details), ...prefill },
      photoIds: photoId === undefined ? [] : [photoId],
    };
  }

  function renderEditor(job: Job, findings: EditableFinding[]): ReactElement {
    const saved = findings.find((finding) => finding.id === id);
    if (!saved && findingId !== undefined) {
      return <EmptyState icon="trash-can-outline" title={t('findingForm.gone')} />;
    }

    return (
      <FindingEditor
        job={job}
        start={startOfNew(findings)}
        saved={saved}
        onNext={(last) => navigation.replace('Finding', { jobId, prefill: detailsAfter(last) })}
        onDelete={() => remove.mutate(id, { onSuccess: () => navigation.goBack() })}
        onDone={() => navigation.goBack()}
      />
    );
  }

  return (
    <Screen>
      <JobHeader jobId={jobId} title={t('finding.one')} />
      <WithJob jobId={jobId}>
        {(job) => (
          <QueryBoundary query={query}>{(findings) => renderEditor(job, findings)}</QueryBoundary>
        )}
      </WithJob>
    </Screen>
  );
}
