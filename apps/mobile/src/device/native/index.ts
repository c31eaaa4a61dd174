import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { modelName } from 'expo-device';
import { Platform } from 'react-native';

import type { Adapters } from '../adapters';
import { getApiUrl } from './apiUrl';
import { cameraPermission, CardCamera } from './CardCamera';
import { pickFile } from './filePicker';
import { network } from './network';
import { nfc } from './nfc';
import { decodePhoto } from './photoDecoder';
import { privateFiles } from './privateFiles';
import { qrScanner } from './qrScanner';
import { secureStorage } from './secureStorage';
import { security } from './security';
import { sharing } from './sharing';
import { SignaturePad } from './SignaturePad';

export const nativeAdapters: Adapters = {
  apiUrl: getApiUrl(),
  cameraPermission,
  CardCamera,
  deviceName: modelName ?? Platform.OS,
  decodePhoto,
  // The import loads a native library, so it waits until a card is to be read.
  loadOnnxRuntime: async () => (await import('./onnxRuntime')).onnxRuntime,
  network,
  nfc,
  privateFiles,
  pickFile,
  qrScanner,
  secureStorage,
  security,
  sharing,
  SignaturePad,
  // The library types its ref as gesture-handler's wrapper, which forwards to TextInput.
  SheetTextInput: BottomSheetTextInput as Adapters['SheetTextInput'],
};
