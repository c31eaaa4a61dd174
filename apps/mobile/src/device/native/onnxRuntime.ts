import type { OnnxRuntime } from '@miyar/id-ocr';
import { InferenceSession, Tensor } from 'onnxruntime-react-native';

import { getModelAsset } from '../ocrModels';

export const onnxRuntime: OnnxRuntime = {
  Tensor,
  async createSession(modelName) {
    const { localUri } = await getModelAsset(modelName).downloadAsync();
    if (localUri === null) throw new Error(`the asset of model ${modelName} has no localUri`);
    // The native module strips the file scheme but does not decode the path. By default, each
    // session would also start a spinning thread per core, which competes with the camera.
    return InferenceSession.create(decodeURI(localUri), { intraOpNumThreads: 1 });
  },
};
