import { locateExport } from './locateExport.ts';
import { printProgress } from './printProgress.ts';
import { runImportCommand } from './runImportCommand.ts';
import { importRegister } from '../register/importRegister.ts';

const USAGE = 'Usage: npm run import:register -w server -- FILE.zip|URL|latest [--allow-shrink]';

await runImportCommand(USAGE, async (pool, { input, allowShrink }) => {
  if (!input) throw new Error(`Name one export. ${USAGE}`);

  const source = await locateExport(input);
  console.log(`Importing ${source}`);

  return importRegister(pool, source, {
    allowShrink,
    onProgress: printProgress('Reading wind units'),
  });
});
