import type { TFunction } from 'i18next';

import { isStorageFull } from '../rules/storageFull';

/** Follows the sentence `whatFailed` with advice, which names the storage only when it is full. */
export function failureMessage(t: TFunction, whatFailed: string, error: unknown): string {
  return `${whatFailed} ${t(isStorageFull(error) ? 'common.storageFull' : 'common.tryAgain')}`;
}
