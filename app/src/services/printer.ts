import { Mutex } from 'async-mutex';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import pTimeout from 'p-timeout';

import { MINUTE_MILLIS } from '../rules/time';
import { PAPER, PAPER_MARGINS } from '../theme/paper';
import { fontFiles, fonts } from '../theme/typography';
import type { Printer } from '../types/report';

/** When the system kills the web view that prints, expo-print's promise never settles. */
const TIMEOUT_MILLIS = 2 * MINUTE_MILLIS;

/** expo-print takes one document at a time. */
const prints = new Mutex();

export const printer: Printer = {
  readFonts: async () => ({
    regular: await readAsset(fontFiles[fonts.regular]),
    semibold: await readAsset(fontFiles[fonts.semibold]),
  }),

  print: (html) =>
    prints.runExclusive(async () => {
      // Only iOS reads `margins`. Without `textZoom`, Android prints in the user's font size.
      const printing = printToFileAsync({ html, ...PAPER, margins: PAPER_MARGINS, textZoom: 100 });
      const { uri } = await pTimeout(printing, { milliseconds: TIMEOUT_MILLIS });

      return uri;
    }),
};

/** In a release the asset is part of the app, so this needs no signal. */
async function readAsset(module: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();

  return new File(localUri ?? uri).base64();
}
