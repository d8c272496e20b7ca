import type { TFunction } from 'i18next';

import { isStorageFull } from '../rules/storageFull';

/** Appends advice to `whatFailed`: to free space if the storage is full, or else to try again. */
export function failureMessage(t: TFunction, whatFailed: string, error: unknown): string {
  return `${whatFailed} ${t(isStorageFull(error) ? 'common.storageFull' : 'common.tryAgain')}`;
}
