import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { camera } from './src/services/camera';
import { watchConnection } from './src/services/connection';
import { databaseFiles } from './src/services/databaseFiles';
import { dialogs } from './src/services/dialogs';
import { files } from './src/services/files';
import { keepAwakeDuring } from './src/services/keepAwake';
import { links } from './src/services/links';
import { location } from './src/services/location';
import { createLogger } from './src/services/logger';
import { PhoneMap } from './src/services/map/PhoneMap';
import { PhoneDayPicker } from './src/services/PhoneDayPicker';
import { printer } from './src/services/printer';
import { resizeImage } from './src/services/resizeImage';
import { sharing } from './src/services/sharing';
import type { BaseServices } from './src/types/services';

/** The phone itself provides these services. An entry point adds the others. */
export const phoneServices: Omit<BaseServices, 'api' | 'billing' | 'publisher'> = {
  databaseFiles,
  preferences: AsyncStorage,
  location,
  files,
  camera,
  resizeImage,
  printer,
  sharing,
  dialogs,
  links,
  logger: createLogger(files, () => new Date()),
  MapView: PhoneMap,
  DayPicker: PhoneDayPicker,
  watchConnection,
  phoneLanguages: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  keepAwakeDuring,
  now: () => new Date(),
  sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes.slice()),
  newId: randomUUID,
};
