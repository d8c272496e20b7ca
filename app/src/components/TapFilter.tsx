import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useCallback,
  useRef,
} from 'react';

import { isDoubleTap, type Tap } from '../rules/doubleTap';

type AcceptTap = (tap: Tap) => boolean;

/** The default accepts every tap, because the screen for a failed start is outside the provider. */
const TapFilterContext = createContext<AcceptTap>(() => true);

/** The provider remembers the last accepted tap across all screens. */
export function TapFilterProvider({ children }: PropsWithChildren): ReactElement {
  const lastTap = useRef<Tap>(null);

  const acceptTap = useCallback((tap: Tap) => {
    if (lastTap.current && isDoubleTap(lastTap.current, tap)) return false;

    lastTap.current = tap;
    return true;
  }, []);

  return <TapFilterContext value={acceptTap}>{children}</TapFilterContext>;
}

/** The returned function refuses the second tap of a double tap. */
export function useAcceptTap(): AcceptTap {
  return use(TapFilterContext);
}
