import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectionDock } from './SelectionDock';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { Row } from '../../components/Layout';
import { TaskProgress } from '../../components/TaskProgress';
import { Text } from '../../components/Text';
import { useHandOver } from '../../hooks/backup/useHandOver';
import { LostFiles } from '../common/LostFiles';

interface Props {
  jobIds: string[];
  onDone: () => void;
  onBack: () => void;
}

/** Says what a hand-over holds, asks about the site notes, and shares the file. */
export function HandOverStep({ jobIds, onDone, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, progress, cancel, data: made } = useHandOver(onDone);
  const [withSiteNotes, setWithSiteNotes] = useState(false);

  if (progress) {
    return (
      <SelectionDock>
        <TaskProgress
          progress={progress}
          label={t('backup.progress', { ...progress })}
          onCancel={cancel}
        />
      </SelectionDock>
    );
  }

  if (made && made.lostFiles.length > 0) {
    return (
      <SelectionDock
        details={<LostFiles purpose="handOver" where="onPhone" files={made.lostFiles} />}
      >
        <Button label={t('common.done')} onPress={onDone} />
      </SelectionDock>
    );
  }

  const details = (
    <>
      <Text role="heading" variant="heading">
        {t('handOver.title', { count: jobIds.length })}
      </Text>
      <Card>
        <CheckRow
          label={t('handOver.withSiteNotes')}
          checked={withSiteNotes}
          onChange={setWithSiteNotes}
        />
      </Card>
      <Text variant="caption" color="textMuted">
        {t('handOver.hint')}
      </Text>
    </>
  );

  return (
    <SelectionDock details={details}>
      <Row wrap gap="s">
        <Button grow variant="outline" label={t('common.back')} onPress={onBack} />
        <Button
          grow
          label={t('handOver.share')}
          busy={isPending}
          onPress={() => mutate({ jobIds, withSiteNotes })}
        />
      </Row>
    </SelectionDock>
  );
}
