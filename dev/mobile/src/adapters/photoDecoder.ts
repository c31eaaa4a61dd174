import { getReadingSize } from '@miyar/id-ocr';

import { type DecodedPhoto, PHOTO_JPEG_QUALITY } from '@/device/photoDecoder';

export async function decodePhoto(uri: string): Promise<DecodedPhoto> {
  const response = await fetch(uri);
  const bitmap = await createImageBitmap(await response.blob(), { imageOrientation: 'from-image' });
  const { width, height } = getReadingSize(bitmap.width, bitmap.height);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  const data = new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
  return { image: { width, height, data }, jpeg: new Uint8Array(await jpeg.arrayBuffer()) };
}
