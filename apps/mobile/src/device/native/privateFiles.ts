import { Directory, File, Paths } from 'expo-file-system';

import type { PrivateFiles } from '../privateFiles';

// The system may empty the cache directory, which would lose queued records.
const directory = new Directory(Paths.document, 'private');

export const privateFiles: PrivateFiles = {
  writeFile(name, bytes) {
    const file = new File(directory, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    return Promise.resolve();
  },
  readFile: (name) => new File(directory, name).bytes(),
  deleteFile(name) {
    new File(directory, name).delete();
    return Promise.resolve();
  },
  listFileNames: () =>
    Promise.resolve(directory.exists ? directory.list().map(({ name }) => name) : []),
};
