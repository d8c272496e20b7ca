import { randomUUID } from 'node:crypto';

import { Directory, File, Paths } from 'expo-file-system';

import { pickFolder } from './pickFolder';

const nativePick = jest.spyOn(Directory, 'pickDirectoryAsync');
const nativeDigest = jest.spyOn(File.prototype, 'digest');

let folder: Directory;

beforeEach(() => {
  folder = new Directory(Paths.document, randomUUID());
  folder.create();
  nativePick.mockResolvedValue(folder);
  // The digest of expo-file-system's test double goes by a file's URI, and a phone's by its content.
  nativeDigest.mockImplementation(function (this: File) {
    return this.base64();
  });
});

async function save(text: string): Promise<void> {
  const zip = new File(Paths.cache, 'backup.zip');
  await zip.write(text);

  await (await pickFolder())?.saveCopy(zip.uri, new AbortController().signal);
}

test('a copy arrives in the picked folder', async () => {
  await save('morning');

  expect(await new File(folder, 'backup.zip').text()).toBe('morning');
});

test('a second copy of the same name gets a number', async () => {
  await save('morning');
  await save('evening');

  expect(folder.list().map(({ name }) => name)).toEqual(['backup.zip', 'backup_2.zip']);
});

test('a copy that reads back differently is refused and removed', async () => {
  nativeDigest.mockResolvedValueOnce('another digest');

  await expect(save('morning')).rejects.toThrow('differs');
  expect(folder.list()).toEqual([]);
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  '%s gives no folder',
  async (code) => {
    nativePick.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));

    expect(await pickFolder()).toBeNull();
  },
);

test('a failed pick is an error', async () => {
  nativePick.mockRejectedValue(new Error('No activity'));

  await expect(pickFolder()).rejects.toThrow('No activity');
});
