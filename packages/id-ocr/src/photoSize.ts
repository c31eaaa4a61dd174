export const PHOTO_LONG_SIDE = 1280;

/** Returns the size to which a photo of `width` × `height` pixels is scaled before it is read. */
export function getReadingSize(width: number, height: number): { width: number; height: number } {
  const scaleLength = (length: number) =>
    Math.max(1, Math.round((length * PHOTO_LONG_SIDE) / Math.max(width, height)));
  return { width: scaleLength(width), height: scaleLength(height) };
}
