import { screen, waitFor } from '@testing-library/react-native';

import * as inputModule from '@/components/inputs/Input';
import {
  advanceTime,
  buildDocument,
  buildDocumentItem,
  mainBranch,
  mockApi,
  mockEditorData,
  renderScreen,
  secondBranch,
} from '@/testing';

import { useBulkSources } from '../navigation';
import { BulkEditorScreen } from './BulkEditorScreen';
import { BulkProgressScreen } from './BulkProgressScreen';

const queuedRow = buildDocumentItem({ status: 'draft', send_state: 'queued', number: undefined });

/** Opens the editor with movements of 1,000, 1,001 and so on. */
async function renderEditor(movementCount: number) {
  mockEditorData();
  const sources = Array.from({ length: movementCount }, (_, index) => ({
    id: `movement-${index}`,
    branchId: mainBranch.id,
    amount: String(1000 + index),
    contactId: 'contact-1',
  }));
  useBulkSources.setState({ sources });
  const result = await renderScreen(<BulkEditorScreen />);
  await screen.findByRole('button', { name: 'Issue invoices' });
  await advanceTime(1000);
  return result;
}

test('a keystroke renders only the edited row of 100', async () => {
  const renderInput = jest.spyOn(inputModule, 'Input');
  const { user } = await renderEditor(100);
  renderInput.mockClear();

  await user.type(screen.getByDisplayValue('1,003.00'), '0');

  const renderedValues = renderInput.mock.calls.map(([{ value }]) => value?.slice(0, 5));
  expect(new Set(renderedValues)).toEqual(new Set(['1,003']));
  renderInput.mockRestore();
});

test('selected movements become the rows of one batch', async () => {
  const creations = mockApi('post', '/bulk-invoices', { id: 'batch-1', rows: [queuedRow] });
  const { user } = await renderEditor(2);

  await user.press(screen.getByRole('button', { name: 'Issue invoices' }));
  await user.press(await screen.findByRole('button', { name: 'Issue' }));

  await waitFor(() =>
    expect(creations[0]?.body).toMatchObject({
      product_id: 'product-1',
      pure_rate: '2100',
      payment_method: 'transfer',
      rows: [
        { bank_movement_id: 'movement-0', amount: '1000' },
        { bank_movement_id: 'movement-1', amount: '1001' },
      ],
    })
  );
});

test('a branch is applied to all rows', async () => {
  const { user } = await renderEditor(0);
  await user.press(screen.getByRole('button', { name: 'Add row' }));
  await advanceTime(1000);

  await user.press(screen.getByRole('button', { name: 'Apply branch to all' }));
  await user.press(screen.getByRole('radio', { name: secondBranch.name }));

  expect(screen.getAllByRole('button', { name: `Branch: ${secondBranch.name}` })).toHaveLength(2);
});

test('the first invalid row is named above the button', async () => {
  const { user } = await renderEditor(3);
  await user.paste(screen.getByDisplayValue('1,001.00'), '0');

  await user.press(screen.getByRole('button', { name: 'Issue invoices' }));

  expect(await screen.findByText('Check row 2.')).toBeVisible();
});

test('progress advances without a refresh', async () => {
  mockApi('get', '/bulk-invoices/{id}', { id: 'batch-1', rows: [queuedRow] });
  await renderScreen(<BulkProgressScreen />, { params: { id: 'batch-1' } });
  await screen.findByText('0 of 1 issued');

  mockApi('get', '/bulk-invoices/{id}', { id: 'batch-1', rows: [buildDocumentItem()] });
  await advanceTime(2000);

  expect(await screen.findByText('1 of 1 issued')).toBeVisible();
});

test('Retry issues only its own row', async () => {
  const failedRow = buildDocumentItem({
    id: 'document-2',
    status: 'failed',
    send_state: 'rejected',
  });
  mockApi('get', '/bulk-invoices/{id}', { id: 'batch-1', rows: [buildDocumentItem(), failedRow] });
  const issues = mockApi('post', '/documents/{id}/issue', buildDocument());
  const { user } = await renderScreen(<BulkProgressScreen />, { params: { id: 'batch-1' } });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(issues).toMatchObject([{ path: { id: 'document-2' } }]));
});

test('a row that the server retries is not counted as a failure', async () => {
  const scheduledRow = buildDocumentItem({
    status: 'failed',
    send_state: 'unsent',
    retry_deadline: '2027-01-11T09:00:00Z',
  });
  mockApi('get', '/bulk-invoices/{id}', { id: 'batch-1', rows: [scheduledRow] });

  await renderScreen(<BulkProgressScreen />, { params: { id: 'batch-1' } });

  expect(await screen.findByText(/1 invoice will be sent automatically/)).toBeVisible();
  expect(screen.queryByText(/could not be issued/)).toBeNull();
});
