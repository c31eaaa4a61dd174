import type { ComponentType } from 'react';

export interface QrCameraProps {
  /** Called repeatedly while a code is in view. */
  readonly onScan: (payload: string) => void;
}

/** `unsupported` means that the phone reads codes only with the camera. */
export type GalleryScanResult = readonly string[] | 'cancelled' | 'unsupported';

export interface QrScanner {
  /** The camera preview. It fills its parent and needs the camera permission. */
  readonly Camera: ComponentType<QrCameraProps>;
  /** Returns the payloads in an image that the user chooses. */
  readonly scanGalleryImage: () => Promise<GalleryScanResult>;
}
