import { decodePhoto } from './photoDecoder';

const mockJpeg = Uint8Array.of(0xff, 0xd8, 0xff);
const mockDeleteFile = jest.fn();
const mockResize = jest.fn();
const mockRelease = jest.fn();
const mockReadPixels = jest.fn();

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    uri,
    bytes: () => Promise.resolve(mockJpeg),
    delete: () => void mockDeleteFile(uri),
  })),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize.mockReturnThis(),
      release: mockRelease,
      renderAsync: () =>
        Promise.resolve({
          width: 3000,
          height: 4000,
          release: mockRelease,
          saveAsync: () => Promise.resolve({ uri: 'file:///cache/copy.jpg' }),
        }),
    }),
  },
}));

jest.mock('react-native-nitro-image', () => ({
  Images: {
    loadFromFileAsync: () =>
      Promise.resolve({ toRawPixelDataAsync: mockReadPixels, dispose: mockRelease }),
  },
}));

beforeEach(() => {
  mockReadPixels.mockResolvedValue({
    width: 1,
    height: 1,
    buffer: Uint8Array.of(1, 2, 3, 255).buffer,
  });
});

test('returns the pixels and the bytes of the downscaled copy', async () => {
  expect(await decodePhoto('file:///cache/photo.jpg')).toEqual({
    image: { width: 1, height: 1, data: Uint8Array.of(1, 2, 3, 255) },
    jpeg: mockJpeg,
  });
});

test('scales the long side to 1280 pixels', async () => {
  await decodePhoto('file:///cache/photo.jpg');

  expect(mockResize).toHaveBeenCalledWith({ width: 960, height: 1280 });
});

test('releases the context and all three bitmaps', async () => {
  await decodePhoto('file:///cache/photo.jpg');

  expect(mockRelease).toHaveBeenCalledTimes(4);
});

test('deletes only its own copy, even when decoding fails', async () => {
  mockReadPixels.mockRejectedValue(new Error('decoding failed'));

  await expect(decodePhoto('file:///cache/photo.jpg')).rejects.toThrow('decoding failed');
  expect(mockDeleteFile.mock.calls).toEqual([['file:///cache/copy.jpg']]);
});
