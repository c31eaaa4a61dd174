import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api';
import type { DownloadedFile } from '@/device/sharing';
import { advanceTime, mockApi, renderScreen } from '@/testing';

import { InspectionScreen } from './InspectionScreen';

const DOWNLOAD_DURATION_MS = 10_000;

function createFile(...lastBytes: number[]): DownloadedFile {
  return {
    byteCount: 2_500_000,
    readLastBytes: () => Uint8Array.from(lastBytes),
    share: jest.fn(() => Promise.resolve()),
    delete: jest.fn(),
  };
}

async function startDownload(file: DownloadedFile) {
  mockApi('get', '/inspection-export', { record_count: 3, sealed_count: 3 });
  const { user, adapters } = await renderScreen(<InspectionScreen />, {
    params: { verificationId: 'record-1', name: 'Ayşe Işık' },
  });
  const downloadFile = jest
    .mocked(adapters.sharing.downloadFile)
    .mockImplementation(
      () => new Promise((resolve) => setTimeout(() => resolve(file), DOWNLOAD_DURATION_MS))
    );
  await screen.findByText('3 records');
  await user.press(screen.getByRole('button', { name: 'Prepare file' }));
  await advanceTime(0);
  return { user, request: downloadFile.mock.lastCall?.[0] };
}

test('a complete download can be shared', async () => {
  const file = createFile(0x50, 0x4b, 0x05, 0x06);
  const { user } = await startDownload(file);
  await advanceTime(DOWNLOAD_DURATION_MS);

  await user.press(await screen.findByRole('button', { name: 'Share or save' }));

  expect(file.share).toHaveBeenCalled();
});

test('a truncated download is deleted and reported', async () => {
  const file = createFile(1, 2, 3, 4);

  await startDownload(file);
  await advanceTime(DOWNLOAD_DURATION_MS);

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be completed/);
  expect(file.delete).toHaveBeenCalled();
});

test('stopping aborts the transfer and keeps the selection', async () => {
  const { user, request } = await startDownload(createFile());

  await user.press(await screen.findByRole('button', { name: 'Stop' }));
  await advanceTime(0);

  expect(request?.signal.aborted).toBe(true);
  expect(await screen.findByRole('button', { name: 'Customer: Ayşe Işık' })).toBeOnTheScreen();
});

test('a period without records cannot be exported', async () => {
  mockApi('get', '/inspection-export', { record_count: 0, sealed_count: 0 });

  await renderScreen(<InspectionScreen />);

  await screen.findByText(/No records match/);
  expect(screen.getByRole('button', { name: 'Prepare file' })).toBeDisabled();
});

test('a period past the record limit names the limit', async () => {
  mockApi(
    'get',
    '/inspection-export',
    new ApiError('export_too_large', { status: 409, params: { limit: 20000 } })
  );

  await renderScreen(<InspectionScreen />);

  expect(await screen.findByRole('alert')).toHaveTextContent(/at most 20000 records/);
});

test('a last day before the first day is a field error', async () => {
  const { user } = await renderScreen(<InspectionScreen />);

  await user.paste(screen.getByLabelText('Last day'), '01.01.2000');

  expect(await screen.findByText('This is before the first day.')).toBeOnTheScreen();
});
