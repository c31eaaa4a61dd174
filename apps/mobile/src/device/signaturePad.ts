/** A drawing surface that fills its parent. It reports a flat image, never pressure or timing. */
export interface SignaturePadProps {
  readonly inkColor: string;
  /** Called after each stroke with the whole drawing as a PNG data URL. */
  readonly onChange: (dataUrl: string) => void;
}
