import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { Column } from '../../components/Layout';
import type { JobSelection } from '../../hooks/jobs/useJobSelection';

interface Props {
  /** The ids cover the whole list, also the jobs that the user has not scrolled to. */
  jobIds: string[];
  selection: JobSelection;
}

export function SelectAll({ jobIds, selection }: Props): ReactElement {
  const { t } = useTranslation();
  const count = jobIds.filter((id) => selection.ids.has(id)).length;

  return (
    <Column paddingX="l" paddingY="xs">
      <Card>
        <CheckRow
          label={t('jobList.selectAll')}
          detail={t('jobList.selected', { count })}
          checked={count === jobIds.length}
          onChange={(isTicked) => selection.setTicked(jobIds, isTicked)}
        />
      </Card>
    </Column>
  );
}
