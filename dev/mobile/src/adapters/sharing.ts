import type { SharedFile, Sharing } from '@/device/sharing';

function downloadFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** Whatever the app shares becomes a browser download. */
export const sharing: Sharing = {
  shareFile: downloadFile,
  shareText: (text) =>
    downloadFile({
      name: 'shared.txt',
      mimeType: 'text/plain',
      bytes: new TextEncoder().encode(text),
    }),
};
