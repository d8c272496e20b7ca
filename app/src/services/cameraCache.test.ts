import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { camera } from './camera';
import { exifTime } from '../rules/exif';

jest.mock('expo-image-picker');

const picker = jest.mocked(ImagePicker);
const folder = new Directory(Paths.cache, 'ImagePicker');

const recoveredNames = async () =>
  (await camera.recoverImages()).map(({ uri }) => new File(uri).name);

/** Simulates a killed process: the camera writes its files, and the picker's promise never settles. */
async function killWithCameraOpen(written: Record<string, string>): Promise<void> {
  await new Promise<void>((opened) => {
    picker.launchCameraAsync.mockImplementation(() => new Promise(() => opened()));
    void camera.takePhoto();
  });
  for (const [name, content] of Object.entries(written))
    await new File(folder, name).write(content);
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  if (folder.exists) folder.delete();
  folder.create();
  picker.getPendingResultAsync.mockResolvedValue(null);
  picker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: true,
    status: ImagePicker.PermissionStatus.GRANTED,
    canAskAgain: true,
    expires: 'never',
  });
});

test('a photo is recovered from the cache after Android killed the process', async () => {
  await killWithCameraOpen({ 'photo.jpeg': 'whole' });

  expect(await recoveredNames()).toEqual(['photo.jpeg']);
});

test('a recovered photo was taken when its file was written', async () => {
  await killWithCameraOpen({ 'photo.jpeg': 'whole' });
  const writtenAt = new Date('2027-01-05T08:30:00.000Z');
  jest.spyOn(File.prototype, 'lastModified', 'get').mockReturnValueOnce(writtenAt.getTime());

  const [photo] = await camera.recoverImages();

  expect(exifTime(photo?.exif ?? {}, writtenAt)).toBe(writtenAt.toISOString());
});

test('an image from an earlier pick is not recovered', async () => {
  await new File(folder, 'logo.png').write('a large logo');
  await killWithCameraOpen({ 'photo.jpeg': 'whole' });

  expect(await recoveredNames()).toEqual(['photo.jpeg']);
});

test('the empty file of a cancelled camera is not recovered', async () => {
  await killWithCameraOpen({ 'photo.jpeg': '' });

  expect(await recoveredNames()).toEqual([]);
});

test('half a copy is passed over for its original', async () => {
  await killWithCameraOpen({ 'copy.jpeg': 'wh', 'photo.jpeg': 'whole' });

  expect(await recoveredNames()).toEqual(['photo.jpeg']);
});

test('a photo is recovered only once', async () => {
  await killWithCameraOpen({ 'photo.jpeg': 'whole' });
  await camera.recoverImages();

  expect(await recoveredNames()).toEqual([]);
});

test('a photo that the picker still has does not come from the cache as well', async () => {
  await killWithCameraOpen({ 'photo.jpeg': 'whole', 'copy.jpeg': 'whole' });
  const copy = { uri: new File(folder, 'copy.jpeg').uri, width: 4000, height: 3000 };
  picker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [copy] });

  expect(await recoveredNames()).toEqual(['copy.jpeg']);
});
