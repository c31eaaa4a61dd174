/** Keeps `String.fromCharCode` below the engine's limit on the argument count. */
const CHUNK_LENGTH = 8192;

/** Uses only the engine's native loops. `@scure/base` takes several frames per photo on Hermes. */
export function encodeBase64(bytes: Uint8Array): string {
  let binaryString = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    const chunk = bytes.subarray(offset, offset + CHUNK_LENGTH);
    // Spread syntax would run an iterator over the chunk.
    binaryString += Reflect.apply(String.fromCharCode, undefined, chunk) as string;
  }
  return btoa(binaryString);
}
