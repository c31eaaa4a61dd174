import { getReadingSize, type RgbaImage } from '@miyar/id-ocr';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Images } from 'react-native-nitro-image';

import { type DecodedPhoto, PHOTO_JPEG_QUALITY } from '../photoDecoder';

/** expo-image-manipulator applies the EXIF orientation, which Nitro Image ignores on Android. */
async function saveUprightCopy(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  // Timed stills allocate bitmaps faster than the garbage collector frees them.
  const nativeObjects: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const resized = await context
      .resize(getReadingSize(original.width, original.height))
      .renderAsync();
    nativeObjects.push(resized);
    const saved = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_JPEG_QUALITY,
    });
    return new File(saved.uri);
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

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
  const file = await saveUprightCopy(uri);
  try {
    return { image: await readPixels(file), jpeg: await file.bytes() };
  } finally {
    file.delete();
  }
}
