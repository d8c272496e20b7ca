import { format } from 'date-fns/format';
import { Directory, File, Paths } from 'expo-file-system';

import type { Exif, Picture } from '../types/camera';

// Android's camera app writes into a file that expo-image-picker has made in its cache folder. The
// picker forgets that file when the process is killed. So while the camera is open, a note lists
// the files that were there before, and the next start takes the file that is not on it.

const noteFile = () => new File(Paths.cache, 'picturesBeforeCamera.txt');

function cachedFiles(): File[] {
  const folder = new Directory(Paths.cache, 'ImagePicker');

  return folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
}

export async function withCameraNote<Result>(openCamera: () => Promise<Result>): Promise<Result> {
  const note = noteFile();
  await note.write(
    cachedFiles()
      .map(({ name }) => name)
      .join('\n'),
  );

  try {
    return await openCamera();
  } finally {
    if (note.exists) note.delete();
  }
}

/** Gives the picture that the camera took for a killed process, and gives it only once. */
export async function claimCachedPicture(): Promise<Picture[]> {
  const note = noteFile();
  if (!note.exists) return [];

  const namesBefore = (await note.text()).split('\n');
  note.delete();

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
