import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { api, type FileKind } from '@/api';

/** An image of a verification that is not yet on the server. */
export interface LocalFile {
  readonly kind: FileKind;
  readonly sha256: string;
  readonly bytes: Uint8Array;
}

export function createSignatureFile(png: Uint8Array): LocalFile {
  return { kind: 'signature', sha256: hex.encode(sha256(png)), bytes: png };
}

/** Uses the platform's SHA-256, because JavaScript takes several frames to hash a photo. */
export async function createPhotoFile(kind: FileKind, jpeg: Uint8Array): Promise<LocalFile> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(jpeg));
  return { kind, sha256: hex.encode(new Uint8Array(hash)), bytes: jpeg };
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
