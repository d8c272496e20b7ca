import { printProgress } from './printProgress.ts';
import { resolveUserPath } from './resolveUserPath.ts';
import { runImportCommand } from './runImportCommand.ts';
import { readOverpassUrl } from '../config.ts';
import { importPlaces, type PlaceSource } from '../places/importPlaces.ts';
import { overpassFile } from '../places/overpassFile.ts';
import { overpass } from '../providers/overpass.ts';

const USAGE = 'Usage: npm run import:places -w server -- [FILE.json] [--allow-shrink]';

function chooseSource(file: string | undefined): PlaceSource {
  if (file !== undefined) return overpassFile(resolveUserPath(file));

  const url = readOverpassUrl(process.env);
  if (!url) throw new Error(`Name a saved Overpass answer, or set OVERPASS_URL. ${USAGE}`);

  return overpass(url);
}

await runImportCommand(USAGE, (pool, { input, allowShrink }) =>
  importPlaces(pool, chooseSource(input), {
    allowShrink,
    onProgress: printProgress('Reading places'),
  }),
);
