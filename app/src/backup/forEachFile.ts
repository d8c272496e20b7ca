import type { Running } from '../types/running';

/** One file at a time, so that memory does not grow with their number. */
export async function forEachFile<File>(
  files: File[],
  { onProgress, signal }: Running,
  handle: (file: File) => Promise<void>,
): Promise<void> {
  signal.throwIfAborted();

  for (const [done, file] of files.entries()) {
    onProgress({ done, total: files.length });
    await handle(file);
    signal.throwIfAborted();
  }
}
