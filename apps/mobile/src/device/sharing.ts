export interface SharedFile {
  /** The file name with its extension, as the recipient sees it. */
  readonly name: string;
  readonly mimeType: string;
  readonly bytes: Uint8Array;
}

export interface Download extends Omit<SharedFile, 'bytes'> {
  readonly url: string;
  readonly headers: Readonly<Record<string, string>>;
  readonly signal: AbortSignal;
  readonly onProgress: (byteCount: number) => void;
}

/** A file in the app's cache. It lasts until the next share, download, sign-out or launch. */
export interface DownloadedFile {
  readonly byteCount: number;
  /** Returns the whole file if it is shorter than `byteCount`. */
  readonly readLastBytes: (byteCount: number) => Uint8Array;
  readonly share: () => Promise<void>;
  readonly delete: () => void;
}

/** The system share sheet. Dismissing it is not an error. */
export interface Sharing {
  readonly shareFile: (file: SharedFile) => Promise<void>;
  /** Streams a response to storage, so it may exceed the phone's memory. A failure leaves no file. */
  readonly downloadFile: (download: Download) => Promise<DownloadedFile>;
  readonly shareText: (text: string) => Promise<void>;
  readonly deleteSharedFiles: () => void;
}
