import { TextInput } from 'react-native';

import type { Adapters } from '@/device/adapters';

import { apiUrl } from '../apiUrl';
import { network } from './network';
import { loadOnnxRuntime } from './onnxRuntime';
import { decodePhoto } from './photoDecoder';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export const devAdapters: Adapters = {
  apiUrl,
  deviceName: 'Browser preview',
  decodePhoto,
  loadOnnxRuntime,
  network,
  secureStorage,
  sharing,
  SheetTextInput: TextInput,
};
