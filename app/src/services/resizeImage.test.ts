import UPNG from '@pdf-lib/upng';
import { File, Paths } from 'expo-file-system';

import { resizeImage } from './resizeImage';
import { PHOTO_SIZE } from '../rules/photos';

/** Like Android's encoder, this puts a JPEG on black. Its JPEG is the first pixel's bare RGB. */
async function mockSave(uri: string, format: string) {
  const source = new File(uri);
  const saved = new File(Paths.cache, `saved.${format}`);
  const [rgba = new ArrayBuffer(4)] = UPNG.toRGBA8(UPNG.decode(await source.arrayBuffer()));
  const alpha = new DataView(rgba).getUint8(3);
  const onBlack = new Uint8Array(rgba, 0, 3).map((channel) => (channel * alpha) / 255);
  await saved.write(format === 'png' ? await source.bytes() : onBlack);

  return { uri: saved.uri };
}

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: (uri: string) => ({
      renderAsync: () =>
        Promise.resolve({
          saveAsync: ({ format }: { format: string }) => mockSave(uri, format),
          release: jest.fn(),
        }),
      release: jest.fn(),
    }),
  },
}));

async function aPng(rgba: number[], name = 'drawing.png'): Promise<File> {
  const pixels = Uint8Array.from(Array.from({ length: 32 * 32 }, () => rgba).flat());
  const file = new File(Paths.cache, name);
  await file.write(new Uint8Array(UPNG.encode([pixels.buffer], 32, 32, 0)));

  return file;
}

test.each([
  ['a clear pixel turns white', [0, 0, 0, 0], [255, 255, 255]],
  ['a half clear red turns pink', [255, 0, 0, 128], [255, 127, 127]],
  ['an opaque pixel keeps its colour', [10, 20, 30, 255], [10, 20, 30]],
])('in a photo made from a PNG, %s', async (_what, rgba, rgb) => {
  const photo = new File(await resizeImage((await aPng(rgba)).uri, PHOTO_SIZE));

  expect([...(await photo.bytes())]).toEqual(rgb);
});

test('a PNG that has the name of a JPEG is put on white too', async () => {
  const pending = await aPng([0, 0, 0, 0], 'pending.jpg');

  const photo = new File(await resizeImage(pending.uri, PHOTO_SIZE));

  expect([...(await photo.bytes())]).toEqual([255, 255, 255]);
});

test('the PNG that is made on the way is removed', async () => {
  await resizeImage((await aPng([0, 0, 0, 0])).uri, PHOTO_SIZE);

  expect(new File(Paths.cache, 'saved.png').exists).toBe(false);
});

test('an image that stays a PNG keeps its transparency', async () => {
  const logo = await aPng([0, 0, 0, 0]);

  const resized = new File(await resizeImage(logo.uri, { ...PHOTO_SIZE, format: 'png' }));

  expect(await resized.bytes()).toEqual(await logo.bytes());
});
