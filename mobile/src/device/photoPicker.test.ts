import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync } from 'expo-image-picker';

import { nativePhotoPicker } from './photoPicker';

const mockFileUris = new Set();

jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    uri,
    exists: mockFileUris.has(uri),
    bytes: async () => `bytes of ${uri}`,
    delete: () => mockFileUris.delete(uri),
  })),
}));

function createFile(uri) {
  mockFileUris.add(uri);
  return { uri };
}

beforeEach(() => {
  const image = { saveAsync: async () => createFile('file:///small.jpg'), release() {} };
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release() {} });
  launchCameraAsync.mockImplementation(async () => ({ assets: [createFile('file:///full.jpg')] }));
});

test('returns the downscaled photo and deletes both temporary files', async () => {
  expect(await nativePhotoPicker.pickPhoto('camera')).toBe('bytes of file:///small.jpg');
  expect(mockFileUris.size).toBe(0);
});

test('deletes the original when it cannot be decoded', async () => {
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error()) });

  await expect(nativePhotoPicker.pickPhoto('camera')).rejects.toThrow();
  expect(mockFileUris.size).toBe(0);
});

test('returns null on cancellation', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoPicker.pickPhoto('camera')).toBeNull();
});
