import type { PropsWithChildren, ReactElement } from 'react';

import { FirstLaunchScreen } from './FirstLaunchScreen';
import { Loaded } from '../../components/Loaded';
import { useDirectoryState } from '../../hooks/useDirectorySync';

/** Wraps a tab that needs the directory, and shows the download instead until it is complete. */
export function WithDirectory({ children }: PropsWithChildren): ReactElement {
  const state = useDirectoryState();

  return (
    <Loaded query={state}>{({ usable }) => (usable ? children : <FirstLaunchScreen />)}</Loaded>
  );
}
