import { InferenceSession, Tensor } from 'onnxruntime-node';
import sharp from 'sharp';

import { type OnnxRuntime, SESSION_OPTIONS } from '../src/inference/models';
import { PHOTO_LONG_SIDE } from '../src/photoSize';
import type { RgbaImage } from '../src/types';
import { getModelPath } from './models/modelPaths';

sharp.concurrency(1);

export const nodeRuntime: OnnxRuntime = {
  Tensor,
  createSession: (modelName) => InferenceSession.create(getModelPath(modelName), SESSION_OPTIONS),
};

/** Decodes an image file, given by its path or its bytes. */
export async function decodeImage(file: string | Buffer): Promise<RgbaImage> {
  const { data, info } = await sharp(file, { autoOrient: true })
    .resize(PHOTO_LONG_SIDE, PHOTO_LONG_SIDE, { fit: 'inside' })
    .flatten({ background: 'white' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}
