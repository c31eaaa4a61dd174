import { PHOTO_LONG_SIDE } from '@miyar/id-ocr';
import { Camera, CameraView } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPermission, CardCameraProps, TemporaryPhoto } from '../camera';

/** The cache directories in which expo-camera and expo-image-manipulator write. */
const PHOTO_DIRECTORY_NAMES = ['Camera', 'ImageManipulator'];
const PHOTO_ASPECT_RATIO = 4 / 3;
const JPEG_QUALITY = 0.92;

export const cameraPermission: CameraPermission = {
  request: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  isGranted: async () => (await Camera.getCameraPermissionsAsync()).granted,
};

/** Deletes the unencrypted photos that remain when the app is killed during a scan. */
export function deleteTemporaryPhotos(): void {
  for (const name of PHOTO_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

/** Keeps the middle band of an upright photo, which is the part that the landscape preview shows. */
async function cropToPreview(sourceUri: string): Promise<TemporaryPhoto> {
  const context = ImageManipulator.manipulate(sourceUri);
  const source = await context.renderAsync();
  const height = Math.min(source.height, Math.floor(source.width / PHOTO_ASPECT_RATIO));
  const cropped = await context
    .crop({
      originX: 0,
      originY: Math.floor((source.height - height) / 2),
      width: source.width,
      height,
    })
    .resize({ width: PHOTO_LONG_SIDE })
    .renderAsync();
  const { uri } = await cropped.saveAsync({ compress: JPEG_QUALITY });
  for (const nativeObject of [cropped, source, context]) nativeObject.release();
  return { uri, deleteFile: () => new File(uri).delete() };
}

export function CardCamera({ ref, isTorchOn, onReady, onError }: CardCameraProps) {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!viewRef.current) throw new Error('takePhoto was called after the camera unmounted');
      const { uri } = await viewRef.current.takePictureAsync({
        quality: JPEG_QUALITY,
        shutterSound: false,
      });
      return cropToPreview(uri).finally(() => new File(uri).delete());
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      animateShutter={false}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
