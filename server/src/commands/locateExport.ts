import { readRegisterPageUrl } from '../config.ts';
import { userPath } from './userPath.ts';
import { findLatestExport } from '../register/findLatestExport.ts';
import { isWebAddress } from '../register/openExport.ts';

/** The full path or address of the export that a user named by a file, an address or "latest". */
export async function locateExport(typed: string): Promise<string> {
  if (typed === 'latest') return findLatestExport(readRegisterPageUrl(process.env));

  return isWebAddress(typed) ? typed : userPath(typed);
}
