import type { InferenceSession, TensorConstructor } from 'onnxruntime-common';

/** `scripts/buildModels.ts` writes each model to `models/<name>.onnx`. */
export const MODEL_NAMES = [
  'grayscale',
  'sampler',
  'sharpness',
  'skew',
  'detector',
  'documentRecognizer',
  'latinRecognizer',
] as const;

export type ModelName = (typeof MODEL_NAMES)[number];

export type RecognizerName = 'documentRecognizer' | 'latinRecognizer';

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

/** Stands for the CTC blank, which is class 0 of each recognizer. */
export const BLANK = '_';

const COMMON_ALPHABET = `${BLANK} ${DIGITS}${LETTERS}${LETTERS.toLowerCase()}./-()`;

/**
 * The character of each output class. Changing the first alphabet requires training; the model
 * build reduces the Latin recognizer to the second.
 */
export const ALPHABETS: Record<RecognizerName, string> = {
  documentRecognizer: `${COMMON_ALPHABET}<ÇĞİÖŞÜçğıöşüÂÎÛ`,
  latinRecognizer: `${COMMON_ALPHABET}<`,
};

/** The document recognizer's input height in pixels. Capitals fill about half of it. */
export const DOCUMENT_LINE_HEIGHT = 32;
/** The document recognizer's input pixels per output frame. */
export const DOCUMENT_FRAME_WIDTH = 4;

/**
 * The Latin recognizer was trained on 48 rows. Its time is proportional to its input height, and
 * its four strides reduce 40 rows to three, as they do 48.
 */
export const LATIN_LINE_HEIGHT = 40;
/** The pixels around the Latin recognizer's input that its sharpening filter consumes. */
export const LATIN_LINE_BORDER = 6;

export const LINE_HEIGHTS: Record<RecognizerName, number> = {
  documentRecognizer: DOCUMENT_LINE_HEIGHT,
  latinRecognizer: LATIN_LINE_HEIGHT,
};
