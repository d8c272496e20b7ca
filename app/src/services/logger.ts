import { describeError } from '../rules/describeError';
import type { Files } from '../types/files';
import type { Logger } from '../types/logger';

const FILE_NAME = 'errors.log';
export const MAX_LOG_LINES = 200;

/** The log is a file in the cache folder, so that no backup includes it. */
export function createLogger(files: Files, now: () => Date): Logger {
  // Each change is chained onto this promise, so that two writes never overlap.
  let lines = files.readCache(FILE_NAME).then(
    (text) => text.split('\n').filter(Boolean),
    (): string[] => [],
  );

  async function append(previous: string[], entry: string): Promise<string[]> {
    // A repeated error replaces its earlier line, or an hour without signal would fill the log.
    const others = previous.filter((line) => !line.endsWith(` ${entry}`));
    const next = [...others, `${now().toISOString()} ${entry}`].slice(-MAX_LOG_LINES);

    // On a full disk the lines stay in memory, and the next write includes them.
    await files.writeCache(FILE_NAME, next.join('\n')).catch(() => undefined);

    return next;
  }

  return {
    error(source, error) {
      const entry = `${source}: ${describeError(error)}`;
      lines = lines.then((previous) => append(previous, entry));
    },
    read: async () => (await lines).join('\n'),
  };
}
