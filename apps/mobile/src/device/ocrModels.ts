import type { ModelName } from '@miyar/id-ocr';
import detector from '@miyar/id-ocr/models/detector.onnx';
import documentRecognizer from '@miyar/id-ocr/models/documentRecognizer.onnx';
import grayscale from '@miyar/id-ocr/models/grayscale.onnx';
import latinRecognizer from '@miyar/id-ocr/models/latinRecognizer.onnx';
import sampler from '@miyar/id-ocr/models/sampler.onnx';
import sharpness from '@miyar/id-ocr/models/sharpness.onnx';
import skew from '@miyar/id-ocr/models/skew.onnx';
import { Asset } from 'expo-asset';

const MODEL_MODULES: Record<ModelName, number> = {
  detector,
  documentRecognizer,
  grayscale,
  latinRecognizer,
  sampler,
  sharpness,
  skew,
};

/** The models are bundled with the app, so reading a card needs no connection. */
export function getModelAsset(modelName: ModelName): Asset {
  return Asset.fromModule(MODEL_MODULES[modelName]);
}
