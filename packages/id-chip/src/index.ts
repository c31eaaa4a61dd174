export type { ApduTransport } from './apdu';
export { ChipError, type ChipErrorCode } from './errors';
export type { Holder } from './holder';
export type { AccessValues } from './keys';
export { type ChipData, ChipReader, type ReadProgress } from './reader';
