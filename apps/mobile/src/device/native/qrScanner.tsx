import { CameraView, scanFromURLAsync, type BarcodeScanningResult } from 'expo-camera';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { StyleSheet } from 'react-native';

import type { QrCameraProps, QrScanner } from '../qrScanner';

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

async function scanGalleryImage(): Promise<string[] | undefined> {
  // The system photo picker needs no permission, and returns a copy in the cache directory.
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const asset = assets?.[0];
  if (!asset) return undefined;
  try {
    return (await scanFromURLAsync(asset.uri, ['qr'])).map(getPayload);
  } finally {
    new File(asset.uri).delete();
  }
}

export const qrScanner: QrScanner = { Camera: QrCamera, scanGalleryImage };
