import type { RgbaImage } from '@miyar/id-ocr';

export const PHOTO_JPEG_QUALITY = 0.85;

/** A photo turned upright by its EXIF orientation and scaled to the size that the OCR reads. */
export interface DecodedPhoto {
  readonly image: RgbaImage;
  /** The same picture without metadata, as a record stores it. */
  readonly jpeg: Uint8Array;
}

/** Leaves the file at `uri` in place. */
export type PhotoDecoder = (uri: string) => Promise<DecodedPhoto>;
