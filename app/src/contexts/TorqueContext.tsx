import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useRequiredContext } from './useRequiredContext';
import type { TorqueEntries } from '../types/torque';

const NO_ENTRIES: TorqueEntries = {
  mode: 'convert',
  torque: '',
  unit: 'Nm',
  length: '',
  extension: '',
  angle: '',
  ratio: '',
  wrenchId: null,
};

const TorqueContext = createContext<StoreApi<TorqueEntries> | null>(null);

/** The torque converter's entries last until the app is closed, so that the user can leave to take a photo. */
export function TorqueProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(() => createStore(() => NO_ENTRIES));

  return <TorqueContext value={store}>{children}</TorqueContext>;
}

export function useTorqueEntries(): TorqueEntries {
  return useStore(useRequiredContext(TorqueContext));
}

export function useChangeTorqueEntries(): (change: Partial<TorqueEntries>) => void {
  return useRequiredContext(TorqueContext).setState;
}
