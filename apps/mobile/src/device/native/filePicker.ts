import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from '../filePicker';

export async function pickFile(maxByteCount: number): Promise<PickedFile> {
  // No type filter: banks serve statements under the wrong extension and media type.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const cachedCopy = new File(asset.uri);
  try {
    if (cachedCopy.size > maxByteCount) return { status: 'too_large' };
    return { status: 'picked', name: asset.name, bytes: await cachedCopy.bytes() };
  } finally {
    cachedCopy.delete();
  }
}
