import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { Column } from '../../components/Layout';
import type { JobSelection } from '../../hooks/jobs/useJobSelection';
import { joinDistinct } from '../../i18n/joinDistinct';

interface Props {
  /** The ids cover the whole list, also the jobs that the user has not scrolled to. */
  jobIds: string[];
  selection: JobSelection;
}

export function SelectAll({ jobIds, selection }: Props): ReactElement {
  const { t } = useTranslation();
  const tickedHere = jobIds.filter((id) => selection.ids.has(id)).length;
  // A tick from an earlier search may belong to another customer's job.
  const tickedElsewhere = selection.ids.size - tickedHere;

  return (
    <Column paddingX="l" paddingY="xs">
      <Card>
        <CheckRow
          label={t('jobList.selectAll')}
          detail={joinDistinct(
            t('jobList.selected', { count: selection.ids.size }),
            tickedElsewhere > 0 ? t('jobList.selectedElsewhere', { count: tickedElsewhere }) : null,
          )}
          checked={tickedHere === jobIds.length}
          onChange={(isTicked) => selection.setTicked(jobIds, isTicked)}
        />
      </Card>
    </Column>
  );
}
