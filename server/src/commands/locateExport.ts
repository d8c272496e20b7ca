import { readRegisterPageUrl } from '../config.ts';
import { resolveUserPath } from './resolveUserPath.ts';
import { findLatestExport } from '../register/findLatestExport.ts';
import { isWebAddress } from '../register/openExport.ts';

/** Turns a file name, an address or "latest" into the export's full path or address. */
export async function locateExport(input: string): Promise<string> {
  if (input === 'latest') return findLatestExport(readRegisterPageUrl(process.env));

  return isWebAddress(input) ? input : resolveUserPath(input);
}
