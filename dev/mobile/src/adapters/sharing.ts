import axios from 'axios';

import type { Download, DownloadedFile, SharedFile, Sharing } from '@/device/sharing';

function saveFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** Unlike a phone, the browser holds the file in memory. */
async function downloadFile({
  url,
  headers,
  signal,
  onProgress,
  ...file
}: Download): Promise<DownloadedFile> {
  const { data } = await axios.get<ArrayBuffer>(url, {
    headers,
    signal,
    responseType: 'arraybuffer',
    onDownloadProgress: ({ loaded }) => onProgress(loaded),
  });
  const bytes = new Uint8Array(data);
  return {
    byteCount: bytes.length,
    readLastBytes: (byteCount) => bytes.slice(-byteCount),
    share: () => saveFile({ ...file, bytes }),
    delete: () => undefined,
  };
}

/** Whatever the app shares becomes a browser download. */
export const sharing: Sharing = {
  shareFile: saveFile,
  downloadFile,
  shareText: (text) =>
    saveFile({
      name: 'shared.txt',
      mimeType: 'text/plain',
      bytes: new TextEncoder().encode(text),
    }),
  // The app keeps no copy of a browser download.
  deleteSharedFiles: () => undefined,
};
