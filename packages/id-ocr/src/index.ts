export { getChipAccessValues } from './chipAccess';
export { createDocumentReader } from './documentReader';
export { hasBackSide } from './fields';
export { MODEL_NAMES, type ModelName, type OnnxRuntime, SESSION_OPTIONS } from './inference/models';
export { isValidNationalId } from './nationalId';
export { getReadingSize } from './photoSize';
export { reconcileSides } from './reconcile';
export type * from './types';
