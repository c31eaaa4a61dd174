import decodeQr from 'jsqr';
import { View } from 'react-native';

import { Chip } from '@/components';
import type { GalleryScanResult, QrCameraProps, QrScanner } from '@/device/qrScanner';

import { chooseFile } from './filePicker';

const samplePayloads = {
  'Sample label': 'KMTS-0001',
  // A TRY 15,000 request for the sample shop's main account.
  'Sample bank code':
    '75021001021102040010541200000150000061560126TR2700010099990000000013260716ORNEK KUYUMCULUK1002036304866F',
};

/** Each button stands for holding that code in front of the camera. */
function QrCamera({ onScan }: QrCameraProps) {
  return (
    <View className="absolute inset-0 items-center justify-center pb-16 bg-textTertiary">
      {Object.entries(samplePayloads).map(([label, payload]) => (
        <Chip key={label} label={label} onPress={() => onScan(payload)} />
      ))}
    </View>
  );
}

async function scanGalleryImage(): Promise<GalleryScanResult> {
  const file = await chooseFile('image/*');
  if (!file) return 'cancelled';
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.drawImage(bitmap, 0, 0);
  const code = decodeQr(context.getImageData(0, 0, width, height).data, width, height);
  return code ? [code.data] : [];
}

export const qrScanner: QrScanner = { Camera: QrCamera, scanGalleryImage };
