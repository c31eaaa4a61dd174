import { hexToBytes } from '@noble/hashes/utils.js';

export const APPLICATION_ID = hexToBytes('A0000002471001');

/** `cardAccess` and `atrInfo` are in the master file; the others are in the application. */
export const FileId = {
  master: 0x3f00,
  cardAccess: 0x011c,
  atrInfo: 0x2f01,
  com: 0x011e,
  sod: 0x011d,
  dg1: 0x0101,
  dg2: 0x0102,
  dg11: 0x010b,
  dg12: 0x010c,
  dg15: 0x010f,
} as const;

/** The outer tag of each file of the application. */
export const FileTag = {
  com: 0x60,
  sod: 0x77,
  dg1: 0x61,
  dg2: 0x75,
  dg11: 0x6b,
  dg12: 0x6c,
  dg15: 0x6f,
} as const;

export type FileName = keyof typeof FileTag;
