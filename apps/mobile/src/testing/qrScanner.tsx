import { Pressable } from 'react-native';

import type { QrScanner } from '@/device/qrScanner';

/** A scanner that finds `payloads` in the gallery, and in each press of the "Camera frame" button. */
export function createQrScanner(...payloads: readonly string[]): QrScanner {
  return {
    Camera: ({ onScan }) => (
      <Pressable role="button" aria-label="Camera frame" onPress={() => payloads.forEach(onScan)} />
    ),
    scanGalleryImage: () => Promise.resolve(payloads),
  };
}
