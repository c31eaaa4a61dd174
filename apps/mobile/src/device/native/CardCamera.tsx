import { getReadingSize } from '@miyar/id-ocr';
import { Camera, CameraView } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CameraPermission, CardCameraProps, TemporaryPhoto } from '../camera';

/** The cache directories in which expo-camera and expo-image-manipulator write. */
const PHOTO_DIRECTORY_NAMES = ['Camera', 'ImageManipulator'];
const PHOTO_ASPECT_RATIO = 4 / 3;
const JPEG_QUALITY = 0.92;
/** Android selects the closest supported size. Its default, the largest, is slow and aliases when scaled. */
const ANDROID_PICTURE_SIZE = '2592x1944';

async function isCameraGranted(): Promise<boolean> {
  return (await Camera.getCameraPermissionsAsync()).granted;
}

export const cameraPermission: CameraPermission = {
  // On Android a request can move the app to the background even when no prompt is shown.
  request: async () =>
    (await isCameraGranted()) || (await Camera.requestCameraPermissionsAsync()).granted,
  isGranted: isCameraGranted,
};

/** Deletes the unencrypted photos that remain when the app is killed during a scan. */
export function deleteTemporaryPhotos(): void {
  for (const name of PHOTO_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

/**
 * Returns the band that the preview shows, which spans the photo's short side. A photo is rotated
 * by the phone's tilt although the screen is not, so the band can be horizontal or vertical.
 */
function getPreviewBand(photoWidth: number, photoHeight: number) {
  const thickness = Math.floor(Math.min(photoWidth, photoHeight) / PHOTO_ASPECT_RATIO);
  const isPortrait = photoWidth < photoHeight;
  const width = isPortrait ? photoWidth : thickness;
  const height = isPortrait ? thickness : photoHeight;
  return {
    originX: Math.floor((photoWidth - width) / 2),
    originY: Math.floor((photoHeight - height) / 2),
    width,
    height,
  };
}

async function cropToPreview(sourceUri: string): Promise<TemporaryPhoto> {
  const context = ImageManipulator.manipulate(sourceUri);
  const source = await context.renderAsync();
  const band = getPreviewBand(source.width, source.height);
  const cropped = await context
    .crop(band)
    .resize(getReadingSize(band.width, band.height))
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
      const deleteFile = () => new File(uri).delete();
      // On iOS the library has already cropped the photo to the preview.
      return Platform.OS === 'ios' ? { uri, deleteFile } : cropToPreview(uri).finally(deleteFile);
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      animateShutter={false}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      pictureSize={Platform.OS === 'android' ? ANDROID_PICTURE_SIZE : undefined}
      style={StyleSheet.absoluteFill}
    />
  );
}
