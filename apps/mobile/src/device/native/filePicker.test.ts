import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { pickFile } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const bytes = Uint8Array.of(1, 2, 3);

function prepareCachedCopy(): File {
  const file = new File(Paths.cache, 'copy.xls');
  file.create({ overwrite: true });
  file.write(bytes);
  const assets = [{ uri: file.uri, name: 'ekstre.xls', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return file;
}

test('returns the name and bytes of the chosen file', async () => {
  prepareCachedCopy();

  await expect(pickFile(3)).resolves.toEqual({ status: 'picked', name: 'ekstre.xls', bytes });
});

test('refuses a file over the limit', async () => {
  prepareCachedCopy();

  await expect(pickFile(2)).resolves.toEqual({ status: 'too_large' });
});

test('deletes the cached copy', async () => {
  const cachedCopy = prepareCachedCopy();

  await pickFile(3);

  expect(cachedCopy.exists).toBe(false);
});

test('reports a cancelled picker', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await expect(pickFile(3)).resolves.toEqual({ status: 'cancelled' });
});
