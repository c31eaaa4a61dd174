import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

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
