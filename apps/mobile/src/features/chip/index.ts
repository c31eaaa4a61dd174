export type { ChipCapture, ChipResult } from './capture';
export { ChallengePrefetch } from './challenges';
export { ChipFlow } from './ChipFlow';
export { ChipSummary } from './ChipSummary';
export type { FrameProps } from './frame';
export { ChipCheckRow, ChipNotice, ChipSection, ChipTag } from './Outcome';
export { useIsNfcSupported } from './useIsNfcSupported';
