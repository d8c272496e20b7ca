import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';

import { watchConnection } from './src/services/connection';
import { links } from './src/services/links';
import { location } from './src/services/location';
import { PhoneMap } from './src/services/map/PhoneMap';
import { openDatabases } from './src/storage/openDatabases';
import type { Services } from './src/types/services';

/** What the phone itself provides. An entry point adds the rest. */
export async function openPhoneServices(): Promise<
  Omit<Services, 'api' | 'billing' | 'publisher'>
> {
  return {
    ...(await openDatabases(openDatabaseAsync)),
    preferences: AsyncStorage,
    location,
    links,
    MapView: PhoneMap,
    watchConnection,
    phoneLanguages: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    now: () => new Date(),
  };
}
