import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../sharing';

const DIRECTORY_NAME = 'shared';
const KEEP_AWAKE_TAG = 'download';

/**
 * Deletes the last shared file. On Android the receiving app may still be reading it when the
 * share sheet closes, so this runs at the next share, sign-out or launch instead.
 */
function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

function replaceSharedFile(name: string): File {
  deleteSharedFiles();
  const file = new File(Paths.cache, DIRECTORY_NAME, name.replace(/[/\\]/g, '-'));
  file.create({ intermediates: true });
  return file;
}

function readLastBytes(file: File, byteCount: number): Uint8Array {
  const availableCount = Math.min(byteCount, file.size);
  const handle = file.open();
  try {
    handle.offset = file.size - availableCount;
    return handle.readBytes(availableCount);
  } finally {
    handle.close();
  }
}

export const sharing: Sharing = {
  async shareFile({ name, mimeType, bytes }) {
    const file = replaceSharedFile(name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
  async downloadFile({ name, mimeType, url, headers, signal, onProgress }) {
    const file = replaceSharedFile(name);
    // iOS suspends the transfer when the screen locks.
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    try {
      await File.downloadFileAsync(url, file, {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    } catch (error) {
      // Android keeps what it had written.
      deleteSharedFiles();
      throw error;
    } finally {
      await deactivateKeepAwake(KEEP_AWAKE_TAG);
    }
    return {
      byteCount: file.size,
      readLastBytes: (byteCount) => readLastBytes(file, byteCount),
      share: () => shareAsync(file.uri, { mimeType }),
      delete: deleteSharedFiles,
    };
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  deleteSharedFiles,
};
