import { privateFiles } from './privateFiles';

afterEach(async () => {
  for (const name of await privateFiles.listFileNames()) await privateFiles.deleteFile(name);
});

test('lists no files before the first write', async () => {
  await expect(privateFiles.listFileNames()).resolves.toEqual([]);
});

test('replaces the content of an existing file', async () => {
  await privateFiles.writeFile('photo', Uint8Array.of(1, 2, 3));

  await privateFiles.writeFile('photo', Uint8Array.of(4));

  await expect(privateFiles.readFile('photo')).resolves.toEqual(Uint8Array.of(4));
});

test('deletes only the named file', async () => {
  await privateFiles.writeFile('front', Uint8Array.of(1));
  await privateFiles.writeFile('back', Uint8Array.of(2));

  await privateFiles.deleteFile('front');

  await expect(privateFiles.listFileNames()).resolves.toEqual(['back']);
});
