import { Asset } from 'expo-asset';

import { base64Of, type BrowserFiles } from './browserFiles';
import { readSwitch } from './switches';
import { fontFiles, fonts } from '../../app/src/theme/typography';
import type { Services } from '../../app/src/types/services';

/** The dev server prints, a preview opens in a new tab, and sharing is a download. */
export function browserPrinting(
  serverUrl: string,
  files: BrowserFiles,
): Pick<Services, 'printer' | 'sharing'> {
  const readFont = async (module: number) => base64Of(await fetch(Asset.fromModule(module).uri));

  return {
    printer: {
      readFonts: async () => ({
        regular: await readFont(fontFiles[fonts.regular]),
        semibold: await readFont(fontFiles[fonts.semibold]),
      }),
      async print(html) {
        const response = await fetch(`${serverUrl}/dev/print`, { method: 'PUT', body: html });
        if (readSwitch('storage') === 'full') throw new Error('No space left on device');
        if (!response.ok) throw new Error('Nothing was printed.');

        return files.writeTemporary(await response.blob());
      },
    },

    sharing: {
      preview: (uri) => Promise.try(() => void window.open(uri)),
      share: (uri) =>
        Promise.try(() =>
          Object.assign(document.createElement('a'), {
            href: uri,
            download: files.nameOf(uri),
          }).click(),
        ),
    },
  };
}
