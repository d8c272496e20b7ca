import { ImageManipulator } from 'expo-image-manipulator';

import { saveResizedCopy } from './saveResizedCopy';
import { PHOTO_SIZE } from '../rules/photos';

const mockImage = { saveAsync: jest.fn(), release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: jest.fn(() => ({
      renderAsync: () => Promise.resolve(mockImage),
      release: jest.fn(),
    })),
  },
}));

beforeEach(() => {
  mockImage.saveAsync.mockResolvedValue({ uri: 'file:///cache/small.jpg' });
});

test('an image is loaded within bounds on both edges, which never enlarges it', async () => {
  await saveResizedCopy('file:///cache/portrait.heic', PHOTO_SIZE);

  expect(jest.mocked(ImageManipulator).manipulate.mock.lastCall?.[1]).toEqual({
    maxWidth: 1600,
    maxHeight: 1600,
  });
});

test('a HEIC is saved as a compressed JPEG', async () => {
  await saveResizedCopy('file:///cache/portrait.heic', PHOTO_SIZE);

  expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('the bitmap is released when saving fails', async () => {
  mockImage.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await Promise.allSettled([saveResizedCopy('file:///cache/1.jpg', PHOTO_SIZE)]);

  expect(mockImage.release).toHaveBeenCalled();
});
