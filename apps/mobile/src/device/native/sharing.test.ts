import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-keep-awake');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function sharePdf(name: string): Promise<File> {
  await sharing.shareFile({ name, mimeType: 'application/pdf', bytes: Uint8Array.of(1, 2) });
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

test('shares a file that holds the bytes', async () => {
  const file = await sharePdf('invoice.pdf');

  await expect(file.bytes()).resolves.toEqual(Uint8Array.of(1, 2));
});

test('replaces path separators in the file name', async () => {
  const file = await sharePdf('2027/01.pdf');

  expect(file.name).toBe('2027-01.pdf');
});

test('deletes the previous file at the next share', async () => {
  const firstFile = await sharePdf('first.pdf');

  await sharePdf('second.pdf');

  expect(firstFile.exists).toBe(false);
});

function downloadZip() {
  return sharing.downloadFile({
    name: 'export.zip',
    mimeType: 'application/zip',
    url: 'https://api.test/export',
    headers: {},
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });
}

test('reads the end of a downloaded file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce((_, destination) => {
    const file = new File(destination.uri);
    file.write(Uint8Array.of(1, 2, 3));
    return Promise.resolve(file);
  });

  const file = await downloadZip();

  expect(file.readLastBytes(2)).toEqual(Uint8Array.of(2, 3));
});

test('a failed download leaves no file', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('reset'));

  await expect(downloadZip()).rejects.toThrow('reset');

  expect(download.mock.lastCall?.[1].exists).toBe(false);
});
