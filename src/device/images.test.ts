import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { imageService } from './images';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { PNG: 'png', JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

test('a cancelled pick resolves null', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imageService.pickImage()).toBeNull();
});

test.each([
  [null, null],
  [{ code: 'E_FAILED' }, null],
  [{ assets: [{ uri: 'file:///a.jpg' }] }, 'file:///a.jpg'],
])('the pending result %j gives %s', async (result, expected) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await imageService.getPendingImage()).toBe(expected);
});

test.each(['png', 'jpeg'])('an image is re-encoded as %s', async (format) => {
  const image = {
    saveAsync: async (options) => ({ uri: `file:///a.${options.format}` }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release: jest.fn() });

  expect(await imageService.resizeImage('file:///a.heic', { maxSize: 512, format })).toBe(
    `file:///a.${format}`,
  );
});

test('an undecodable image releases its native context', async () => {
  const release = jest.fn();
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: () => Promise.reject(new Error('Cannot decode')),
    release,
  });

  await expect(imageService.resizeImage('file:///a.heic', { maxSize: 512, format: 'png' })).rejects.toThrow(
    'Cannot decode',
  );
  expect(release).toHaveBeenCalledTimes(1);
});
