import { CameraView, scanFromURLAsync, type BarcodeScanningResult } from 'expo-camera';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { StyleSheet } from 'react-native';

import type { GalleryScanResult, QrCameraProps, QrScanner } from '../qrScanner';

/** The code of expo-camera's `MLKitUnavailableException`, on Android without Google Play. */
const ML_KIT_UNAVAILABLE_CODE = 'ERR_M_LKIT_UNAVAILABLE';

// On Android `data` is ML Kit's display value, which can omit part of the content.
function getPayload({ raw, data }: BarcodeScanningResult): string {
  return raw ?? data;
}

function QrCamera({ onScan }: QrCameraProps) {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={(result) => onScan(getPayload(result))}
      style={StyleSheet.absoluteFill}
    />
  );
}

async function scanGalleryImage(): Promise<GalleryScanResult> {
  // The system photo picker needs no permission, and returns a copy in the cache directory.
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const asset = assets?.[0];
  if (!asset) return 'cancelled';
  try {
    return (await scanFromURLAsync(asset.uri, ['qr'])).map(getPayload);
  } catch (error) {
    if ((error as { code?: string }).code === ML_KIT_UNAVAILABLE_CODE) return 'unsupported';
    throw error;
  } finally {
    new File(asset.uri).delete();
  }
}

export const qrScanner: QrScanner = { Camera: QrCamera, scanGalleryImage };
