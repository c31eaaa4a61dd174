/// <reference lib="dom.asynciterable" />

import type { PrivateFiles } from '@/device/privateFiles';

async function getFileHandle(name: string, options?: FileSystemGetFileOptions) {
  const directory = await navigator.storage.getDirectory();
  return directory.getFileHandle(name, options);
}

/** Keeps the files in the browser's origin private file system. */
export const privateFiles: PrivateFiles = {
  async writeFile(name, bytes) {
    const handle = await getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    await stream.write(new Uint8Array(bytes));
    await stream.close();
  },
  async readFile(name) {
    const file = await (await getFileHandle(name)).getFile();
    return new Uint8Array(await file.arrayBuffer());
  },
  async deleteFile(name) {
    await (await navigator.storage.getDirectory()).removeEntry(name);
  },
  async listFileNames() {
    return Array.fromAsync((await navigator.storage.getDirectory()).keys());
  },
};
