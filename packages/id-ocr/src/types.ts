/** An upright photo: RGBA or BGRA bytes, row by row, with no row padding. */
export interface RgbaImage {
  width: number;
  height: number;
  /** Must start at offset 0 of its buffer: onnxruntime-react-native ignores `byteOffset`. */
  data: Uint8Array;
}

/** A rotated rectangle in the pixel coordinates of a photo. */
export interface TextBox {
  centerX: number;
  centerY: number;
  /** The extent along the reading direction. */
  width: number;
  height: number;
  /** The reading direction in radians, clockwise from the x axis. */
  angle: number;
}

/**
 * `foreign_card` is any TD1 document other than the Turkish ID card, such as a residence permit.
 */
export type DocumentKind = 'id_card' | 'legacy_id_card' | 'passport' | 'foreign_card';

/** A passport's data page counts as a front. */
export type DocumentSide = 'front' | 'back';

export type QualityProblem = 'glare' | 'blur' | 'darkness';

/** `illegible` is a recognized document in a good photo, with its fields covered or worn. */
export type CaptureProblem = QualityProblem | 'no_card' | 'wrong_side' | 'illegible';

/** A field is absent when the document does not have it or it could not be read. */
export interface DocumentFields {
  nationalId?: string;
  surname?: string;
  givenNames?: string;
  /** YYYY-MM-DD. */
  birthDate?: string;
  documentNumber?: string;
  /** YYYY-MM-DD. */
  expiryDate?: string;
  /** `F` or `M`. */
  sex?: string;
  /** An ICAO 9303 country code, such as `TUR`. */
  nationality?: string;
  /** An ICAO 9303 country code. */
  issuingState?: string;
}

export type FieldName = keyof DocumentFields;

export interface FieldReading {
  value: string;
  /** From 0 to 1: the probability of the least certain character. */
  confidence: number;
  /** Whether a check digit or checksum confirms `value`. */
  isChecked: boolean;
  box: TextBox;
}

export type FieldReadings = Partial<Record<FieldName, FieldReading>>;

/** What one photo shows. It holds no reference to the pixels. */
export interface SideReading {
  kind: DocumentKind;
  side: DocumentSide;
  /** Whether every field of this side was read. Automatic capture waits for a complete reading. */
  isComplete: boolean;
  /** The likely cause of an incomplete reading. */
  qualityProblem?: QualityProblem;
  printedFields: FieldReadings;
  mrzFields: FieldReadings;
  mrzLines?: string[];
}

export type SideResult =
  { status: 'read'; reading: SideReading } | { status: 'rejected'; problem: CaptureProblem };

export interface DocumentReader {
  /** Reads a photo that should show `side`. Concurrent calls run one after another. */
  readSide(image: RgbaImage, side: DocumentSide): Promise<SideResult>;
  /** Frees the models once the pending reads have finished. */
  release(): Promise<void>;
}

export interface FieldLocation {
  side: DocumentSide;
  box: TextBox;
}

export interface IdentityDocument {
  kind: DocumentKind;
  fields: DocumentFields;
  /** The fields that the user must check: unconfirmed values, and required fields with no value. */
  uncertainFields: FieldName[];
  fieldLocations: Partial<Record<FieldName, FieldLocation>>;
  mrzLines?: string[];
}

export type ReconcileResult =
  { status: 'reconciled'; document: IdentityDocument } | { status: 'different_cards' };

/** The input of the chip's access key. Dates are YYYY-MM-DD. */
export interface ChipAccessValues {
  documentNumber: string;
  birthDate: string;
  expiryDate: string;
}
