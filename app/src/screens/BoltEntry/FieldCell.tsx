import type { PropsWithChildren, ReactElement } from 'react';

import { Column } from '../../components/Layout';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';

interface Props extends PropsWithChildren {
  /** The cells of a row divide its width in the ratio of their shares. */
  share?: number;
}

/** With large text, a cell with more than one share takes a line of its own, and the others pair up. */
export function FieldCell({ share = 1, children }: Props): ReactElement {
  const compactWidth = share > 1 ? '100%' : '40%';
  const flexBasis = useIsCompactLayout() ? compactWidth : 0;

  return <Column style={{ flexGrow: share, flexBasis }}>{children}</Column>;
}
