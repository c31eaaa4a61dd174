export interface SharedFile {
  /** The file name with its extension, as the recipient sees it. */
  readonly name: string;
  readonly mimeType: string;
  readonly bytes: Uint8Array;
}

/** The system share sheet. Dismissing it is not an error. */
export interface Sharing {
  readonly shareFile: (file: SharedFile) => Promise<void>;
  readonly shareText: (text: string) => Promise<void>;
}
