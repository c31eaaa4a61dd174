import type { OnnxRuntime } from '@miyar/id-ocr';
import { createContext, use, type ComponentType, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { CameraPermission, CardCameraProps } from './camera';
import type { PickFile } from './filePicker';
import type { Network } from './network';
import type { Nfc } from './nfc';
import type { PhotoDecoder } from './photoDecoder';
import type { PrivateFiles } from './privateFiles';
import type { QrScanner } from './qrScanner';
import type { SecureStorage } from './secureStorage';
import type { DeviceSecurity } from './security';
import type { Sharing } from './sharing';
import type { SignaturePadProps } from './signaturePad';

/** What the app needs from the device. Each entry point passes its own implementations. */
export interface Adapters {
  readonly apiUrl: string;
  readonly cameraPermission: CameraPermission;
  readonly CardCamera: ComponentType<CardCameraProps>;
  /** Identifies this phone in the list of signed-in devices. */
  readonly deviceName: string;
  readonly decodePhoto: PhotoDecoder;
  readonly loadOnnxRuntime: () => Promise<OnnxRuntime>;
  readonly network: Network;
  readonly nfc: Nfc;
  readonly privateFiles: PrivateFiles;
  readonly pickFile: PickFile;
  readonly qrScanner: QrScanner;
  readonly secureStorage: SecureStorage;
  readonly security: DeviceSecurity;
  readonly sharing: Sharing;
  /** The text input that keeps a bottom sheet above the keyboard. */
  readonly SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  readonly SignaturePad: ComponentType<SignaturePadProps>;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters was called outside AdaptersContext');
  return adapters;
}
