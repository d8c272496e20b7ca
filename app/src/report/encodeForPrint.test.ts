import { encodeForPrint } from './encodeForPrint';
import { MemoryFiles } from '../../../dev/stand-ins/MemoryFiles';
import { aPhoto } from '../../tests/fixtures/job';
import type { ImageSize } from '../types/camera';

/** A stored photo of 1,000 bytes, whose copies shrink with their edge and their quality. */
async function aStoredPhoto() {
  const files = new MemoryFiles();
  await files.moveToDocuments(files.writeTemporary(new Uint8Array(1000)), aPhoto().filePath);
  const resizeImage = jest.fn((_uri: string, { longEdgePx, quality }: ImageSize) =>
    Promise.resolve(files.writeTemporary(new Uint8Array(Math.round(longEdgePx * quality)))),
  );

  return { files, resizeImage };
}

test('a photo that fits is printed as it is', async () => {
  const tools = await aStoredPhoto();

  await encodeForPrint(tools, aPhoto(), 1000);

  expect(tools.resizeImage).not.toHaveBeenCalled();
});

test('a photo is stepped down until it fits, and no further', async () => {
  const copy = await encodeForPrint(await aStoredPhoto(), aPhoto(), 600);

  expect(Buffer.from(copy, 'base64')).toHaveLength(1024 * 0.5);
});

test('a photo that never fits is printed at the last step', async () => {
  const copy = await encodeForPrint(await aStoredPhoto(), aPhoto(), 0);

  expect(Buffer.from(copy, 'base64')).toHaveLength(640 * 0.4);
});

test('no copy stays behind', async () => {
  const tools = await aStoredPhoto();

  await encodeForPrint(tools, aPhoto(), 600);

  expect(tools.files.temporary).toEqual([]);
});
