import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { TextButton } from '../../components/TextButton';
import { useConfirm } from '../../hooks/common/useConfirm';
import { useSetFindingState } from '../../hooks/findings/useFindings';
import type { JobFinding } from '../../types/finding';

interface Props {
  jobId: string;
  finding: JobFinding;
  onDelete: () => void;
}

/** The job that made a finding can fix it on the spot, or delete it. */
export function OwnFindingActions({
  jobId,
  finding: { id, state },
  onDelete,
}: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const setState = useSetFindingState(jobId);

  return (
    <>
      <Card>
        <CheckRow
          label={t('findingForm.fixedAtOnce')}
          checked={state === 'fixed'}
          onChange={(isFixed) => setState.mutate({ id, state: isFixed ? 'fixed' : null })}
        />
      </Card>
      <TextButton
        icon="trash-can-outline"
        color="stop"
        label={t('findingForm.delete')}
        onPress={() =>
          confirm(
            {
              title: t('findingForm.deleteTitle'),
              message: t('findingForm.deleteMessage'),
              action: 'delete',
            },
            onDelete,
          )
        }
      />
    </>
  );
}
