import type { TaskControl } from '../types/taskControl';

/** Handles one file at a time, so that memory does not grow with the number of files. */
export async function forEachFile<File>(
  files: File[],
  { onProgress, signal }: TaskControl,
  handle: (file: File) => Promise<void>,
): Promise<void> {
  signal.throwIfAborted();

  for (const [done, file] of files.entries()) {
    onProgress({ done, total: files.length });
    await handle(file);
    signal.throwIfAborted();
  }
}
