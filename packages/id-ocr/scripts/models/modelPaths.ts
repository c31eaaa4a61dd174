import path from 'node:path';

import type { ModelName } from '../../src/inference/models';

export const MODEL_DIRECTORY = path.join(__dirname, '../../models');

export function getModelPath(modelName: ModelName): string {
  return path.join(MODEL_DIRECTORY, `${modelName}.onnx`);
}
