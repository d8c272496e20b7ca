import { readdirSync } from 'node:fs';
import path from 'node:path';

/**
 * Runs a folder's test files as one. Jest loads and warms up the whole app for each file that it
 * runs, which would take a quarter of the time.
 */
export function describeFolder(folder: string): void {
  const files = readdirSync(folder).filter((file) => file.endsWith('.test.tsx'));

  describe.each(files)('%s', (file) => {
    jest.requireActual(path.join(folder, file));
  });
}
