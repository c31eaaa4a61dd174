import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import type { DocumentListItem } from '@/api';
import { buildDocumentItem, mainBranch, mockApi, renderScreen } from '@/testing';

import { DocumentsScreen } from './DocumentsScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function renderList(items: DocumentListItem[], failedCount = 0) {
  const requests = mockApi('get', '/documents', { items, next_cursor: null });
  mockApi('get', '/documents/summary', { failed_count: failedCount });
  return { requests, ...(await renderScreen(<DocumentsScreen />)) };
}

test('tapping a number copies it', async () => {
  const { user } = await renderList([buildDocumentItem()]);

  await user.press(await screen.findByRole('button', { name: 'Copy KPC2027000000001' }));

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('KPC2027000000001');
});

test('a tab lists its type in the active branch', async () => {
  const { user, requests } = await renderList([]);

  await user.press(screen.getByRole('radio', { name: 'Dispatch' }));

  await waitFor(() =>
    expect(requests.at(-1)?.query).toMatchObject({ doc_type: 'dispatch', branch_id: mainBranch.id })
  );
});

test('a draft opens in the editor', async () => {
  const { user, getUrl } = await renderList([
    buildDocumentItem({ status: 'draft', send_state: 'unsent', number: undefined }),
  ]);

  await user.press(await screen.findByText('Ayşe Yıldırım'));

  expect(getUrl()).toBe('/documents/document-1/edit');
});

test('a row says that the server will send its document', async () => {
  await renderList([
    buildDocumentItem({ status: 'failed', retry_deadline: '2027-01-11T09:00:00Z' }),
  ]);

  expect(await screen.findByText('Will be sent automatically')).toBeVisible();
});

test('failed documents are counted above the list', async () => {
  await renderList([], 2);

  expect(await screen.findByRole('alert')).toHaveTextContent('2 documents could not be issued');
});
