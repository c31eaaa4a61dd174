export const NO_BYTES: Uint8Array = new Uint8Array(0);

/** Returns bytes from a cryptographically secure source. */
export type RandomSource = (byteCount: number) => Uint8Array;

export function decodeInteger(bigEndianBytes: Uint8Array): number {
  return bigEndianBytes.reduce((value, byte) => value * 256 + byte, 0);
}

/** Returns the big-endian bytes of `value`, with leading zeros up to `minByteCount`. */
export function encodeInteger(value: number, minByteCount = 1): Uint8Array {
  const bytes: number[] = [];
  for (let rest = value; rest > 0 || bytes.length < minByteCount; rest = Math.floor(rest / 256)) {
    bytes.unshift(rest % 256);
  }
  return Uint8Array.from(bytes);
}

export function decodeText(utf8Bytes: Uint8Array): string {
  return new TextDecoder().decode(utf8Bytes);
}
