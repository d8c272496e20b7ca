import { createContext, type PropsWithChildren, type ReactElement, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from './useRequiredContext';
import { NO_FILTERS } from '../rules/filters';
import type { Filters } from '../types/directory';

const FiltersContext = createContext<StoreApi<Filters> | null>(null);

/** The map and the search share their filters. They last until the app is closed. */
export function FiltersProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(() => createStore(() => NO_FILTERS));

  return <FiltersContext value={store}>{children}</FiltersContext>;
}

export function useFilters(): Filters {
  return useStore(useRequiredContext(FiltersContext));
}

export function useChangeFilters(): (change: Partial<Filters>) => void {
  return useRequiredContext(FiltersContext).setState;
}
