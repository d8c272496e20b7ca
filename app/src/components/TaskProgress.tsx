import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Column } from './Layout';
import { ProgressBar } from './ProgressBar';
import type { Progress } from '../types/taskControl';

interface Props {
  progress: Progress;
  label: string;
  onCancel: () => void;
}

export function TaskProgress({ progress, label, onCancel }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Column gap="s" padding="l">
      <ProgressBar share={progress.done / progress.total} label={label} />
      <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
    </Column>
  );
}
