import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HandOverStep } from './HandOverStep';
import { SelectionDock } from './SelectionDock';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { TaskProgress } from '../../components/TaskProgress';
import { useAccess } from '../../hooks/billing/useEntitlement';
import { useExportJobs } from '../../hooks/reports/useExportJobs';
import { ExportNotices } from '../common/ExportNotices';

interface Props {
  jobIds: string[];
  /** This is called after the share sheet, unless the dock has to say what was left out. */
  onDone: () => void;
}

export function SelectionActions(props: Props): ReactElement {
  // A change of the selection cancels the work and starts anew, so a file never holds an unticked job.
  return <Actions key={props.jobIds.join()} {...props} />;
}

function Actions({ jobIds, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const access = useAccess('pdf');
  const pdfs = useExportJobs({ jobIds, onComplete: onDone });
  const [isHandingOver, setIsHandingOver] = useState(false);

  if (isHandingOver)
    return <HandOverStep jobIds={jobIds} onDone={onDone} onBack={() => setIsHandingOver(false)} />;

  if (pdfs.progress) {
    return (
      <SelectionDock>
        <TaskProgress
          progress={pdfs.progress}
          label={t('export.progress', { ...pdfs.progress })}
          onCancel={pdfs.cancel}
        />
      </SelectionDock>
    );
  }

  return (
    <SelectionDock details={pdfs.incomplete && <ExportNotices outcome={pdfs.incomplete} />}>
      <Row wrap gap="s">
        <Button
          grow
          variant="soft"
          icon="account-arrow-right-outline"
          label={t('handOver.start')}
          disabled={jobIds.length === 0 || pdfs.isPending}
          onPress={() => setIsHandingOver(true)}
        />
        <Button
          grow
          icon="file-document-outline"
          label={pdfs.hasNextZip ? t('export.next') : t('export.send')}
          disabled={jobIds.length === 0}
          busy={pdfs.isPending}
          onPress={access.isAllowed ? () => pdfs.mutate() : access.showPaywall}
        />
      </Row>
    </SelectionDock>
  );
}
