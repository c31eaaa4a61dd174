import type { DocumentSide, IdentityDocument, SideReading } from '@miyar/id-ocr';

/** An accepted photo with its reading. The dimensions are in pixels. */
export interface SideCapture {
  readonly reading: SideReading;
  readonly jpeg: Uint8Array;
  readonly width: number;
  readonly height: number;
}

export interface DocumentScan {
  readonly document: IdentityDocument;
  readonly captures: Partial<Record<DocumentSide, SideCapture>>;
}
