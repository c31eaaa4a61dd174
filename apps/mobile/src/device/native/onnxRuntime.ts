import { type OnnxRuntime, SESSION_OPTIONS } from '@miyar/id-ocr';
import { InferenceSession, Tensor } from 'onnxruntime-react-native';

import { getModelAsset } from '../ocrModels';

export const onnxRuntime: OnnxRuntime = {
  Tensor,
  async createSession(modelName) {
    const { localUri } = await getModelAsset(modelName).downloadAsync();
    if (localUri === null) throw new Error(`the asset of model ${modelName} has no localUri`);
    // The native module strips the file scheme but does not decode the path.
    return InferenceSession.create(decodeURI(localUri), SESSION_OPTIONS);
  },
};
