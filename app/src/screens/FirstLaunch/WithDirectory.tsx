import type { PropsWithChildren, ReactElement } from 'react';

import { FirstLaunchScreen } from './FirstLaunchScreen';
import { Loaded } from '../../components/Loaded';
import { useDirectoryState } from '../../hooks/useDirectorySync';

/** A tab that is of no use without the turbines shows their download until all of them are in. */
export function WithDirectory({ children }: PropsWithChildren): ReactElement {
  const state = useDirectoryState();

  return (
    <Loaded query={state}>{({ usable }) => (usable ? children : <FirstLaunchScreen />)}</Loaded>
  );
}
