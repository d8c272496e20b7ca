import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { files } from './files';

// These tests run against the in-memory file system that expo-file-system provides.
const mockNamesIn = (uri: string) =>
  Promise.resolve(new Directory(uri).list().map(({ name }) => name));
jest.mock('expo-file-system/legacy', () => ({
  readDirectoryAsync: (uri: string) => mockNamesIn(uri),
}));

const mockNativePick = jest.fn<Promise<unknown>, []>();
jest.mock('expo-document-picker', () => ({ getDocumentAsync: () => mockNativePick() }));

async function aTemporaryFile(text: string): Promise<string> {
  const file = new File(Paths.cache, 'temporary');
  await file.write(text);

  return file.uri;
}

test('a saved file is listed by its relative path', async () => {
  await files.moveToDocuments(await aTemporaryFile('jpeg'), 'photos/1.jpg');

  expect(await files.list('photos')).toEqual(['photos/1.jpg']);
});

test('a saved file replaces a stray one of the same name', async () => {
  await files.moveToDocuments(await aTemporaryFile('stray'), 'reports/a.pdf');

  await files.moveToDocuments(await aTemporaryFile('new'), 'reports/a.pdf');

  expect(await files.readBase64(files.uriOf('reports/a.pdf'))).toBe(btoa('new'));
});

test('a folder that was never made is empty', async () => {
  expect(await files.list('nothing')).toEqual([]);
});

test('removing a file that is gone is no error', async () => {
  await expect(files.remove(files.uriOf('photos/gone.jpg'))).resolves.toBeUndefined();
});

test('an export holds its chunks in order', async () => {
  const writer = await files.startExport('jobs.zip');

  await writer.append(Uint8Array.of(1, 2));
  await writer.append(Uint8Array.of(3));

  expect([...(await files.readBytes(await writer.close()))]).toEqual([1, 2, 3]);
});

test('an export removes the one before it', async () => {
  const earlier = await (await files.startExport('monday.zip')).close();

  await files.startExport('friday.zip');

  expect(new File(earlier).exists).toBe(false);
});

test('bytes can be written into a folder that is not there yet', async () => {
  await files.write('held/1.jpg', Uint8Array.of(1, 2));

  expect([...(await files.readBytes(files.uriOf('held/1.jpg')))]).toEqual([1, 2]);
});

test('a cancelled pick gives no file', async () => {
  mockNativePick.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pick()).toBeNull();
});

test('a failed pick is an error', async () => {
  mockNativePick.mockRejectedValue(new Error('Failed to read the selected document'));

  await expect(files.pick()).rejects.toThrow('Failed to read');
});

describe('a picked file', () => {
  async function pickFile() {
    const file = new File(await aTemporaryFile('abcdef'));
    mockNativePick.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });

    return { file, picked: await files.pick() };
  }

  test('is read from any offset', async () => {
    const { picked } = await pickFile();

    expect(new TextDecoder().decode(await picked?.read(2, 3))).toBe('cde');
  });

  test('is removed afterwards only on iOS, where it is a copy', async () => {
    const { file, picked } = await pickFile();

    picked?.close();

    expect(file.exists).toBe(Platform.OS !== 'ios');
  });
});
