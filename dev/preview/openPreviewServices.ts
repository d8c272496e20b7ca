import AsyncStorage from '@react-native-async-storage/async-storage';

import { BrowserDayPicker, browserDialogs } from './browserDialogs';
import { openBrowserFiles } from './browserFiles';
import { browserLinks } from './browserLinks';
import { browserPrinting } from './browserPrinting';
import { PreviewMap } from './map/PreviewMap';
import { switchedBilling } from './switchedBilling';
import { switchedCamera } from './switchedCamera';
import { switchedDatabaseFiles } from './switchedDatabaseFiles';
import { switchedLocation } from './switchedLocation';
import { readSwitch, switches, watchSwitch } from './switches';
import { fillEmptyPhone } from './week/fillEmptyPhone';
import { createApi } from '../../app/src/services/api';
import { createLogger } from '../../app/src/services/logger';
import type { BaseServices } from '../../app/src/types/services';
import { PORTS } from '../ports';
import { samplePublisher } from '../stand-ins/samplePublisher';

const serverUrl = `http://${window.location.hostname}:${switches.getState().port ?? PORTS.server}`;

export async function openPreviewServices(): Promise<BaseServices> {
  watchSwitch('language', () => window.location.reload());
  watchSwitch('work', () => window.location.reload());
  watchSwitch('damaged', (name) => name !== 'nothing' && window.location.reload());
  watchSwitch('weather', (scenario) => void switchServer('weather', scenario));
  await switchServer('weather', readSwitch('weather'));
  await switchServer('fault', readSwitch('network'));

  const files = await openBrowserFiles();

  const services: BaseServices = {
    databaseFiles: switchedDatabaseFiles(),
    ...switchedCamera(files),
    ...browserPrinting(serverUrl, files),
    files,
    api: createApi(serverUrl),
    billing: switchedBilling(),
    publisher: samplePublisher,
    preferences: AsyncStorage,
    location: switchedLocation,
    links: browserLinks,
    logger: createLogger(files, () => new Date()),
    dialogs: browserDialogs,
    MapView: PreviewMap,
    DayPicker: BrowserDayPicker,
    watchConnection,
    phoneLanguages: () => [readSwitch('language') ?? '', ...navigator.language.split('-')],
    keepAwakeDuring: (work) => work(),
    now: () => new Date(),
    sha256: (bytes) => crypto.subtle.digest('SHA-256', bytes.slice()),
    newId: () => crypto.randomUUID(),
  };
  // If the week cannot be saved, as without a server, the app starts all the same.
  if (readSwitch('work') === 'week') await fillEmptyPhone(services).catch(reportError);

  return services;
}

function watchConnection(listener: (isOnline: boolean) => void): () => void {
  const report = () => listener(readSwitch('network') !== 'drop');
  report();

  return watchSwitch('network', (fault) => void switchServer('fault', fault).then(report));
}

async function switchServer(name: 'fault' | 'weather', value = ''): Promise<void> {
  // Without a server the app is simply offline.
  await fetch(`${serverUrl}/dev/${name}/${value}`, { method: 'PUT' }).catch(() => undefined);
}
