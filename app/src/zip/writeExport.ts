import type { Files, FileWriter } from '../types/files';

/** Makes a temporary file to share. If filling it fails or is cancelled, none of it stays. */
export async function writeExport<Result>(
  files: Files,
  name: string,
  fill: (file: FileWriter) => Promise<Result>,
): Promise<{ uri: string; result: Result }> {
  const file = await files.startExport(name);

  try {
    const result = await fill(file);

    return { uri: await file.close(), result };
  } catch (error) {
    await files.remove(await file.close());
    throw error;
  }
}
