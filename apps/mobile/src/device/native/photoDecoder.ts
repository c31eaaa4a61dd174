import type { RgbaImage } from '@miyar/id-ocr';
import type { File } from 'expo-file-system';
import { Images } from 'react-native-nitro-image';

import { type DecodedPhoto, PHOTO_JPEG_QUALITY } from '../photoDecoder';
import { saveScaledCopy } from './photoFiles';

/** `pixelFormat` is ignored: a JPEG decodes to RGBA or BGRA order, and the OCR accepts both. */
async function readPixels(file: File): Promise<RgbaImage> {
  const image = await Images.loadFromFileAsync(file.uri);
  try {
    const { width, height, buffer } = await image.toRawPixelDataAsync();
    return { width, height, data: new Uint8Array(buffer) };
  } finally {
    image.dispose();
  }
}

export async function decodePhoto(uri: string): Promise<DecodedPhoto> {
  // Nitro Image decodes the upright copy, because it ignores the EXIF orientation on Android.
  const file = await saveScaledCopy(uri, PHOTO_JPEG_QUALITY);
  try {
    return { image: await readPixels(file), jpeg: await file.bytes() };
  } finally {
    file.delete();
  }
}
