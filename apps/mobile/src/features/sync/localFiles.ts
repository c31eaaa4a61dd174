import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';

import { api, type FileKind } from '@/api';

/** An image of a verification that is not yet on the server. */
export interface LocalFile {
  readonly kind: FileKind;
  readonly sha256: string;
  readonly bytes: Uint8Array;
}

export function createLocalFile(kind: FileKind, bytes: Uint8Array): LocalFile {
  return { kind, sha256: hex.encode(sha256(bytes)), bytes };
}

/** Uploads the files of verification `id`. Repeating an upload has no effect. */
export async function uploadFiles(
  id: string,
  files: readonly LocalFile[],
  signal?: AbortSignal
): Promise<void> {
  await Promise.all(
    files.map(({ bytes, ...file }) =>
      api.put('/verifications/{id}/files/{kind}/{sha256}', {
        path: { id, ...file },
        body: bytes,
        signal,
      })
    )
  );
}
