import { render } from '@testing-library/react-native';
import { createRef, useImperativeHandle as mockUseImperativeHandle, type Ref } from 'react';

import type { CardCameraHandle } from '../camera';
import { CardCamera } from './CardCamera';

const mockDeleteFile = jest.fn();
const mockCrop = jest.fn();
const mockSaveImage = jest.fn();

jest.mock('expo-camera', () => ({
  CameraView: ({ ref }: { ref: Ref<unknown> }) => {
    mockUseImperativeHandle(ref, () => ({
      takePictureAsync: () => Promise.resolve({ uri: 'file:///original.jpg' }),
    }));
    return null;
  },
}));

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ delete: () => void mockDeleteFile(uri) })),
}));

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {
    manipulate: () => ({
      crop: mockCrop.mockReturnThis(),
      resize: jest.fn().mockReturnThis(),
      release: jest.fn(),
      renderAsync: () =>
        Promise.resolve({
          width: 3000,
          height: 4000,
          release: jest.fn(),
          saveAsync: mockSaveImage,
        }),
    }),
  },
}));

function takePhoto() {
  const ref = createRef<CardCameraHandle>();
  render(<CardCamera ref={ref} isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} />);
  return ref.current?.takePhoto();
}

beforeEach(() => {
  mockSaveImage.mockResolvedValue({ uri: 'file:///cropped.jpg' });
});

test('keeps only the band that the preview shows', async () => {
  await takePhoto();

  expect(mockCrop).toHaveBeenCalledWith({ originX: 0, originY: 875, width: 3000, height: 2250 });
});

test('leaves no file once the caller has deleted the photo', async () => {
  (await takePhoto())?.deleteFile();

  expect(mockDeleteFile.mock.calls).toEqual([['file:///original.jpg'], ['file:///cropped.jpg']]);
});

test('deletes the original when cropping fails', async () => {
  mockSaveImage.mockRejectedValue(new Error('disk full'));

  await expect(takePhoto()).rejects.toThrow('disk full');
  expect(mockDeleteFile).toHaveBeenCalledWith('file:///original.jpg');
});
