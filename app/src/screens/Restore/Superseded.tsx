import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Counts } from './Counts';
import type { Unfinished } from '../../types/restore';

interface Props {
  title: string;
  records: Unfinished;
}

export function Superseded({ title, records }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Counts
      title={title}
      rows={[
        { label: t('restore.superseded.lmraDrafts'), count: records.lmraDrafts.length },
        { label: t('restore.superseded.heldPictures'), count: records.heldPictures.length },
      ]}
    />
  );
}
