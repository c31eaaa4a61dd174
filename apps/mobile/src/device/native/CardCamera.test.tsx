import { render } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef, useImperativeHandle as mockUseImperativeHandle, type Ref } from 'react';
import { Platform } from 'react-native';

import type { CardCameraHandle } from '../camera';
import { cameraPermission, CardCamera } from './CardCamera';

const mockDeleteFile = jest.fn();
const mockCrop = jest.fn();
const mockGetPhotoSize = jest.fn<{ width: number; height: number }, []>();
const mockSaveImage = jest.fn();

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: () => Promise.resolve({ granted: true }),
    requestCameraPermissionsAsync: jest.fn(),
  },
  CameraView: ({ ref }: { ref: Ref<unknown> }) => {
    mockUseImperativeHandle(ref, () => ({
      takePictureAsync: () => Promise.resolve({ uri: 'file:///original.jpg' }),
    }));
    return null;
  },
}));

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ uri, delete: () => void mockDeleteFile(uri) })),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      crop: mockCrop.mockReturnThis(),
      resize: jest.fn().mockReturnThis(),
      release: jest.fn(),
      renderAsync: () =>
        Promise.resolve({
          ...mockGetPhotoSize(),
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
  mockGetPhotoSize.mockReturnValue({ width: 3000, height: 4000 });
  mockSaveImage.mockResolvedValue({ uri: 'file:///cropped.jpg' });
});

test('does not request a permission that is already granted', async () => {
  expect(await cameraPermission.request()).toBe(true);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('on iOS, returns the photo that the library cropped', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect((await takePhoto())?.uri).toBe('file:///original.jpg');
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('keeps only the band that the preview shows', async () => {
    await takePhoto();

    expect(mockCrop).toHaveBeenCalledWith({ originX: 0, originY: 875, width: 3000, height: 2250 });
  });

  test('keeps a vertical band when the phone is tilted sideways', async () => {
    mockGetPhotoSize.mockReturnValue({ width: 4000, height: 3000 });

    await takePhoto();

    expect(mockCrop).toHaveBeenCalledWith({ originX: 875, originY: 0, width: 2250, height: 3000 });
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
});
