export type PickedFile =
  | { readonly status: 'cancelled' }
  | { readonly status: 'too_large' }
  | { readonly status: 'picked'; readonly name: string; readonly bytes: Uint8Array };

/** Opens the system file picker. A file over `maxByteCount` is not read into memory. */
export type PickFile = (maxByteCount: number) => Promise<PickedFile>;
