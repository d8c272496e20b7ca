import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

/** Returns the path of a file that lasts as long as the running test. */
export async function tempFile(content: Buffer | string): Promise<string> {
  const folder = await mkdtemp(path.join(tmpdir(), 'turmlog-'));
  onTestFinished(() => rm(folder, { recursive: true }));

  const file = path.join(folder, 'input');
  await writeFile(file, content);
  return file;
}
