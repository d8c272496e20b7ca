import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import type { MemoryFiles } from './MemoryFiles';
import type { PrintTools } from '../../app/src/report/printReport';
import { printWithChromium } from '../chromium.ts';

/** The path is relative to the repository's root, where the npm scripts run. */
const FONTS = 'node_modules/@expo-google-fonts/ibm-plex-sans';

/** Makes real JPEGs with sharp, and real PDFs with Chromium. */
export function nodePrintTools(files: MemoryFiles, print = printWithChromium): PrintTools {
  return {
    files,

    async resizeImage(uri, { longEdgePx, format, quality }) {
      const image = sharp(files.read(uri))
        .autoOrient()
        .resize(longEdgePx, longEdgePx, { fit: 'inside', withoutEnlargement: true })
        .toFormat(format, { quality: Math.round(quality * 100) });

      return files.writeTemporary(await image.toBuffer());
    },

    printer: {
      readFonts: async () => ({
        regular: await readFile(`${FONTS}/400Regular/IBMPlexSans_400Regular.ttf`, 'base64'),
        semibold: await readFile(`${FONTS}/600SemiBold/IBMPlexSans_600SemiBold.ttf`, 'base64'),
      }),
      print: async (html) => files.writeTemporary(await print(html)),
    },
  };
}
