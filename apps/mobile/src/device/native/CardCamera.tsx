import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CameraPermission, CardCameraProps, TemporaryPhoto } from '../camera';
import { saveScaledCopy, type Region } from './photoFiles';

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

/**
 * Returns the band that the preview shows, which spans the photo's short side. A photo is rotated
 * by the phone's tilt although the screen is not, so the band can be horizontal or vertical.
 */
function getPreviewBand(photoWidth: number, photoHeight: number): Region {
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

function toTemporaryPhoto(file: File): TemporaryPhoto {
  return { uri: file.uri, deleteFile: () => file.delete() };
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
      const original = new File(uri);
      // On iOS the library has already cropped the photo to the preview.
      if (Platform.OS === 'ios') return toTemporaryPhoto(original);
      try {
        return toTemporaryPhoto(await saveScaledCopy(uri, JPEG_QUALITY, getPreviewBand));
      } finally {
        original.delete();
      }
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
