import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedFile } from '../filePicker';

export async function pickFile(maxByteCount: number): Promise<PickedFile> {
  // No type filter: banks serve statements under the wrong extension and media type.
  const { assets } = await getDocumentAsync({
    // The library would copy on the main thread, before the size is checked.
    copyToCacheDirectory: false,
  });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const file = new File(asset.uri);
  try {
    if (file.size > maxByteCount) return { status: 'too_large' };
    return { status: 'picked', name: asset.name, bytes: await file.bytes() };
  } finally {
    // iOS returns a temporary copy. Android returns the user's original.
    if (Platform.OS === 'ios') file.delete();
  }
}
