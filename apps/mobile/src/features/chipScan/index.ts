// Only the wizard imports this feature, so the chip's ciphers and curves are not built at startup.
export type { ChipCapture, ChipResult } from './capture';
export { ChipFlow } from './ChipFlow';
export { ChipSummary } from './ChipSummary';
export type { FrameProps } from './frame';
