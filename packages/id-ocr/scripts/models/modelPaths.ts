import path from 'node:path';

import type { ModelName } from '../../src/inference/models';

export const MODEL_DIRECTORY = path.join(__dirname, '../../models');

export function getModelPath(modelName: ModelName): string {
  return path.join(MODEL_DIRECTORY, `${modelName}.onnx`);
}

/** The document recognizer's weights, which `training/train.ts` writes. */
export const WEIGHTS_PATH = path.join(__dirname, '../../weights/documentRecognizer.bin');
