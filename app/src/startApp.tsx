import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { Launcher } from './Launcher';
import type { Services } from './types/services';

/** Keeps the splash screen up until the services are open. */
export function startApp(openServices: () => Promise<Services>): void {
  void preventAutoHideAsync();

  registerRootComponent(() => <Launcher openServices={openServices} onSettled={hide} />);
}
