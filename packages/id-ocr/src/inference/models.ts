import type { InferenceSession, TensorConstructor } from 'onnxruntime-common';

/** `scripts/buildModels.ts` writes each model to `models/<name>.onnx`. */
export const MODEL_NAMES = [
  'grayscale',
  'sampler',
  'sharpness',
  'skew',
  'detector',
  'orientation',
  'latinRecognizer',
  'turkishRecognizer',
] as const;

export type ModelName = (typeof MODEL_NAMES)[number];

export type RecognizerName = 'latinRecognizer' | 'turkishRecognizer';

export interface OnnxSession {
  run(inputs: InferenceSession.FeedsType): Promise<InferenceSession.ReturnType>;
  release(): Promise<void>;
}

/** The part of ONNX Runtime that differs between a phone, a browser and Node.js. */
export interface OnnxRuntime {
  Tensor: TensorConstructor;
  createSession(modelName: ModelName): Promise<OnnxSession>;
}

/**
 * By default, each session starts a spinning thread per core, which competes with the camera, and
 * plans a memory pattern for each input shape, although nearly every line has a new width.
 */
export const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 1,
  enableMemPattern: false,
};

export const DIGITS = '0123456789';
export const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
export const TURKISH_LETTERS = 'ÇĞİÖŞÜ';

/** Stands for the CTC blank, which is class 0 of each recognizer. */
export const BLANK = '_';

const COMMON_ALPHABET = `${BLANK} ${DIGITS}${LETTERS}${LETTERS.toLowerCase()}./-()`;

/** The character of each output class. The model build removes all other classes. */
export const ALPHABETS: Record<RecognizerName, string> = {
  latinRecognizer: `${COMMON_ALPHABET}<`,
  // This model was trained without the letter Q.
  turkishRecognizer: `${COMMON_ALPHABET.replace(/q/gi, '')}${TURKISH_LETTERS}çğıöşü`,
};

/** The input height of both recognizers and the orientation classifier, in pixels. */
export const LINE_HEIGHT = 48;

/** The pixels around a line's input that its sharpening filter consumes. */
export const LINE_BORDER = 6;
