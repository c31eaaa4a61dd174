import { TextInput } from 'react-native';

import type { Adapters } from '@/device/adapters';

import { apiUrl } from '../apiUrl';
import { cameraPermission, CardCamera } from './CardCamera';
import { pickFile } from './filePicker';
import { network } from './network';
import { nfc } from './nfc';
import { loadOnnxRuntime } from './onnxRuntime';
import { decodePhoto } from './photoDecoder';
import { privateFiles } from './privateFiles';
import { qrScanner } from './qrScanner';
import { secureStorage } from './secureStorage';
import { security } from './security';
import { sharing } from './sharing';
import { SignaturePad } from './SignaturePad';

export const devAdapters: Adapters = {
  apiUrl,
  cameraPermission,
  CardCamera,
  deviceName: 'Browser preview',
  decodePhoto,
  loadOnnxRuntime,
  network,
  nfc,
  privateFiles,
  pickFile,
  qrScanner,
  secureStorage,
  security,
  sharing,
  SignaturePad,
  SheetTextInput: TextInput,
};
