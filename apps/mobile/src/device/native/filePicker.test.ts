import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { pickFile } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const bytes = Uint8Array.of(1, 2, 3);

function preparePickedFile(): File {
  const file = new File(Paths.cache, 'picked.xls');
  file.create({ overwrite: true });
  file.write(bytes);
  const assets = [{ uri: file.uri, name: 'ekstre.xls', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return file;
}

test('returns the name and bytes of the chosen file', async () => {
  preparePickedFile();

  await expect(pickFile(3)).resolves.toEqual({ status: 'picked', name: 'ekstre.xls', bytes });
});

test('refuses a file over the limit', async () => {
  preparePickedFile();

  await expect(pickFile(2)).resolves.toEqual({ status: 'too_large' });
});

test('requests no copy in the cache directory', async () => {
  preparePickedFile();

  await pickFile(3);

  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: false });
});

test('deletes the temporary copy on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const temporaryCopy = preparePickedFile();

  await pickFile(3);

  expect(temporaryCopy.exists).toBe(false);
});

test("keeps the user's original on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const original = preparePickedFile();

  await pickFile(3);

  expect(original.exists).toBe(true);
});

test('reports a cancelled picker', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await expect(pickFile(3)).resolves.toEqual({ status: 'cancelled' });
});
