import type { PropsWithChildren, ReactElement } from 'react';

import { FirstLaunchScreen } from './FirstLaunchScreen';
import { QueryBoundary } from '../../components/QueryBoundary';
import { useDirectoryState } from '../../hooks/directory/useDirectorySync';

/** Wraps a tab that needs the directory, and shows the download instead until it is complete. */
export function WithDirectory({ children }: PropsWithChildren): ReactElement {
  const state = useDirectoryState();

  return (
    <QueryBoundary query={state}>
      {({ usable }) => (usable ? children : <FirstLaunchScreen />)}
    </QueryBoundary>
  );
}
