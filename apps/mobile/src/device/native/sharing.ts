import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../sharing';

const DIRECTORY_NAME = 'shared';

/**
 * Deletes the last shared file. On Android the receiving app may still be reading it when the
 * share sheet closes, so this runs at the next share and at the next launch instead.
 */
export function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

export const sharing: Sharing = {
  async shareFile({ name, mimeType, bytes }) {
    deleteSharedFiles();
    const file = new File(Paths.cache, DIRECTORY_NAME, name.replace(/[/\\]/g, '-'));
    file.create({ intermediates: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
