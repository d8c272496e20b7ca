import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { Launcher } from './Launcher';
import type { BaseServices } from './types/services';

/** Keeps the splash screen up until the databases are open. */
export function startApp(services: BaseServices): void {
  void preventAutoHideAsync();

  registerRootComponent(() => <Launcher services={services} onSettled={hide} />);
}
