/** Files in the app's own storage that survive restarts. Callers encrypt the content. */
export interface PrivateFiles {
  readonly writeFile: (name: string, bytes: Uint8Array) => Promise<void>;
  /** Rejects if the file does not exist. */
  readonly readFile: (name: string) => Promise<Uint8Array>;
  readonly deleteFile: (name: string) => Promise<void>;
  readonly listFileNames: () => Promise<string[]>;
}
