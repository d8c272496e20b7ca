import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import type { Kind } from '../../types/work';

export function DamagedRecords({ kinds }: { kinds: Kind[] }): ReactElement | null {
  const { t } = useTranslation();
  if (kinds.length === 0) return null;

  const countOf = (kind: Kind) => kinds.filter((each) => each === kind).length;
  const lines = [...new Set(kinds)].map(
    (kind) => `${t(`restore.kinds.${kind}`)}: ${countOf(kind)}`,
  );
  if (kinds.includes('jobs')) lines.push(t('damage.jobLeftOut'));

  return <Notice tone="caution" title={t('damage.recordsLeftOut')} detail={lines.join('\n')} />;
}
