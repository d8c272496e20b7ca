import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignaturesRow } from './SignaturesRow';
import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { Column } from '../../components/Layout';
import { useConfirm } from '../../hooks/common/useConfirm';
import { useFindingsOnlyIn } from '../../hooks/findings/useFindings';
import { useChangeJob, useDeleteJob } from '../../hooks/jobs/useJobs';
import { useLmras } from '../../hooks/lmra/useLmras';
import { usePhotos } from '../../hooks/photos/usePhotos';
import { useReports } from '../../hooks/reports/useReports';
import type { Job } from '../../types/job';

export function JobActions({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const change = useChangeJob(job.id);
  const remove = useDeleteJob(job.id, () => navigation.goBack());
  const { data: photos } = usePhotos(job.id);
  const { data: lmras } = useLmras(job.id);
  const { data: reports } = useReports(job.id);
  const { data: findings } = useFindingsOnlyIn(job.id);
  const isDone = job.status === 'done';

  function confirmDelete(): void {
    if (!photos || !lmras || !reports || !findings) return;

    const message = t(findings.length > 0 ? 'jobs.deleteWithFindings' : 'jobs.deleteMessage', {
      count: findings.length,
      photos: t('jobs.photoCount', { count: photos.length }),
      lmras: t('jobs.lmraCount', { count: lmras.length }),
      pdfs: t('jobs.pdfCount', { count: reports.length }),
    });
    confirm(
      { title: t('jobs.deleteTitle', { title: job.title }), message, action: 'delete' },
      remove.mutate,
    );
  }

  return (
    <Column paddingY="s">
      <ListCard>
        {!isDone && (
          <ActionRow
            icon="calendar-arrow-right"
            title={t('move.action')}
            onPress={() => navigation.navigate('MoveJobs', { jobIds: [job.id] })}
          />
        )}
        {isDone && <SignaturesRow job={job} />}
        {isDone && (
          <ActionRow
            kind="acts"
            icon="restore"
            title={t('jobs.reopen')}
            onPress={() => change.mutate({ status: 'open' })}
          />
        )}
        <ActionRow
          kind="deletes"
          icon="trash-can-outline"
          title={t('jobs.delete')}
          onPress={confirmDelete}
        />
      </ListCard>
    </Column>
  );
}
