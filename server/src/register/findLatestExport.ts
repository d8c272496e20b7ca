import { fetchFromRegister } from './fetchFromRegister.ts';

const EXPORT_LINK = /href=["']([^"']*Gesamtdatenexport_\d{8}[^"'/]*\.zip)["']/gi;

/**
 * Finds the current export's address. It cannot be computed, as days get skipped and versions
 * change.
 */
export async function findLatestExport(pageUrl: string): Promise<string> {
  const page = (await fetchFromRegister(pageUrl)).body.toString();

  const links = [...page.matchAll(EXPORT_LINK)].map(([, link = '']) => link);
  // "Stichtag" is the archive of past quarters.
  const current = links.find((link) => !link.includes('Stichtag/'));
  if (!current) throw new Error(`${pageUrl} links no current export of the register.`);

  return new URL(current, pageUrl).href;
}
