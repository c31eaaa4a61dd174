export * from './cards';
export * from './simulatedChip';
export { createFailure, createSuccess } from './messages';
