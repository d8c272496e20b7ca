import * as ImagePicker from 'expo-image-picker';

import { camera } from './camera';

jest.mock('expo-image-picker');

const picker = jest.mocked(ImagePicker);

function answerPermission(granted: boolean): void {
  const status = granted
    ? ImagePicker.PermissionStatus.GRANTED
    : ImagePicker.PermissionStatus.DENIED;

  picker.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
    status,
    canAskAgain: false,
    expires: 'never',
  });
}

test('a refused camera is "denied"', async () => {
  answerPermission(false);

  expect(await camera.takePhoto()).toBe('denied');
});

test('a refused storage on an old Android is "denied"', async () => {
  answerPermission(true);
  picker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await camera.takePhoto()).toBe('denied');
});

test('a cancelled gallery gives no photos', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.pickImages('several')).toEqual([]);
});

test('a photo that Android kept is recovered', async () => {
  const asset = { uri: 'file:///cache/1.jpg', width: 4000, height: 3000, exif: null };
  picker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await camera.recoverImages()).toEqual([{ uri: asset.uri, exif: {} }]);
});

test.each([null, { code: 'E_FAILED', message: 'Failed' }])(
  'nothing is recovered from %j',
  async (result) => {
    picker.getPendingResultAsync.mockResolvedValue(result);

    expect(await camera.recoverImages()).toEqual([]);
  },
);
