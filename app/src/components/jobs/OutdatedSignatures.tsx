import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Signature } from '../../types/signature';
import { IconLine } from '../IconLine';

export function OutdatedSignatures({
  signatures,
}: {
  signatures: Signature[];
}): ReactElement | null {
  const { t } = useTranslation();
  const [first, second] = signatures;
  if (!first) return null;

  return (
    <IconLine role="alert" icon="alert" color="caution">
      {t(`signature.notPrinted.${second ? 'both' : first.role}`)}
    </IconLine>
  );
}
