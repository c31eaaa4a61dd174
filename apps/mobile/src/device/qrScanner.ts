import type { ComponentType } from 'react';

export interface QrCameraProps {
  /** Called repeatedly while a code is in view. */
  readonly onScan: (payload: string) => void;
}

export interface QrScanner {
  /** The camera preview. It fills its parent and needs the camera permission. */
  readonly Camera: ComponentType<QrCameraProps>;
  /** Returns the payloads in an image that the user chooses, or undefined if they cancel. */
  readonly scanGalleryImage: () => Promise<readonly string[] | undefined>;
}
