import type { PickedFile } from '@/device/filePicker';

/** Opens the browser's file chooser. The result is undefined if the user cancels. */
export function chooseFile(accept = ''): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export async function pickFile(maxByteCount: number): Promise<PickedFile> {
  const file = await chooseFile();
  if (!file) return { status: 'cancelled' };
  if (file.size > maxByteCount) return { status: 'too_large' };
  return { status: 'picked', name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}
