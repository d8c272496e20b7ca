import { format } from 'date-fns/format';
import { Directory, File, Paths } from 'expo-file-system';

import type { Exif, PickedImage } from '../types/camera';

// Android's camera app writes into a file that expo-image-picker has made in its cache folder. The
// picker forgets that file when the process is killed. So while the camera is open, a snapshot
// lists the files that were there before, and the next start takes the file that is not in that
// list.

const snapshotFile = () => new File(Paths.cache, 'picturesBeforeCamera.txt');

function cachedFiles(): File[] {
  const folder = new Directory(Paths.cache, 'ImagePicker');

  return folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
}

export async function withCacheSnapshot<Result>(
  openCamera: () => Promise<Result>,
): Promise<Result> {
  const snapshot = snapshotFile();
  await snapshot.write(
    cachedFiles()
      .map(({ name }) => name)
      .join('\n'),
  );

  try {
    return await openCamera();
  } finally {
    if (snapshot.exists) snapshot.delete();
  }
}

/** Returns the photo that the camera took for a killed process. A second call returns nothing. */
export async function claimCachedPhoto(): Promise<PickedImage[]> {
  const snapshot = snapshotFile();
  if (!snapshot.exists) return [];

  const namesBefore = (await snapshot.text()).split('\n');
  snapshot.delete();

  // A cancelled camera leaves an empty file, and a kill can leave half a copy beside the original.
  const [largest] = cachedFiles()
    .filter(({ name, size }) => size > 0 && !namesBefore.includes(name))
    .sort((a, b) => b.size - a.size);

  return largest ? [{ uri: largest.uri, exif: writeTimeAsExif(largest) }] : [];
}

function writeTimeAsExif({ lastModified }: File): Exif {
  if (lastModified === null) return {};

  return {
    DateTimeOriginal: format(lastModified, 'yyyy:MM:dd HH:mm:ss'),
    OffsetTimeOriginal: format(lastModified, 'xxx'),
  };
}
