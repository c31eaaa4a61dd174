import { getReadingSize } from '@miyar/id-ocr';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ActionCrop } from 'expo-image-manipulator';

export type Region = ActionCrop['crop'];

/** The cache directories of expo-camera, expo-image-manipulator and expo-image-picker. */
const PHOTO_DIRECTORY_NAMES = ['Camera', 'ImageManipulator', 'ImagePicker'];

/**
 * Saves an upright JPEG of the photo at `uri`, or of the region that `selectRegion` returns, in the
 * size that the OCR reads. The caller deletes the file.
 */
export async function saveScaledCopy(
  uri: string,
  jpegQuality: number,
  selectRegion?: (photoWidth: number, photoHeight: number) => Region
): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  // Automatic capture allocates bitmaps faster than the garbage collector frees them.
  const nativeObjects: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const region = selectRegion?.(original.width, original.height);
    if (region) context.crop(region);
    const { width, height } = region ?? original;
    const scaled = await context.resize(getReadingSize(width, height)).renderAsync();
    nativeObjects.push(scaled);
    const saved = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality });
    return new File(saved.uri);
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

/** Deletes the unencrypted photos that remain when the app is killed during a scan. */
export function deleteTemporaryPhotos(): void {
  for (const name of PHOTO_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
