import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { ApiError, type Product } from '@/api';
import { playHaptic } from '@/feedback';
import { refreshProfile } from '@/session/session';
import {
  advanceTime,
  buildProduct,
  mainBranch,
  managerProfile,
  mockApi,
  renderScreen,
  secondBranch,
  setOnline,
} from '@/testing';

import { BulkStockRow } from './BulkStockRow';
import { BulkStockEditor, BulkStockScreen } from './BulkStockScreen';

jest.mock('@/feedback/haptics');
// The real row runs inside a mock function, which counts its renders.
jest.mock('./BulkStockRow', () => ({
  BulkStockRow: jest.fn(
    jest.requireActual<{ BulkStockRow: typeof BulkStockRow }>('./BulkStockRow').BulkStockRow
  ),
}));

const coin = buildProduct({ name: 'Çeyrek altın', unit: 'piece', unit_grams: '1.754', stock: '2' });
const savedBatch = { id: 'batch-1', moves: [] };

function renderRows(products: Product[]) {
  mockApi('get', '/products', { items: [...new Set(products)] });
  return renderScreen(<BulkStockEditor initialProductIds={products.map(({ id }) => id)} />);
}

async function renderOutgoingRow(quantity: string) {
  const view = await renderRows([coin]);
  await view.user.press(await screen.findByRole('radio', { name: 'Out' }));
  await view.user.paste(screen.getByLabelText('Quantity'), quantity);
  return view;
}

test('saves a picked product for the active branch', async () => {
  mockApi('get', '/products', { items: [buildProduct()] });
  const requests = mockApi('post', '/stock-batches', savedBatch);
  const { user } = await renderScreen(<BulkStockScreen />);

  await user.press(await screen.findByRole('button', { name: 'Add row' }));
  await user.press(await screen.findByRole('radio', { name: /22 ayar bilezik/ }));
  await user.paste(screen.getByLabelText('Quantity'), '120,5');
  await user.press(screen.getByRole('button', { name: 'Save 1 row' }));

  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({
      branch_id: mainBranch.id,
      rows: [{ product_id: 'product-1', direction: 'in', qty: '120.5' }],
      allow_negative: false,
    })
  );
});

test('warns with text and a haptic when a row goes below zero', async () => {
  jest.mocked(playHaptic).mockClear();

  await renderOutgoingRow('5');

  expect(screen.getByLabelText('Stock goes below zero: from 2 to −3 pcs')).toBeOnTheScreen();
  expect(playHaptic).toHaveBeenCalledWith('warning');
});

test('starts a repeated product from the result of its previous row', async () => {
  const { user } = await renderRows([coin, coin]);

  for (const input of await screen.findAllByLabelText('Quantity')) await user.paste(input, '3');

  expect(screen.getByLabelText('Stock: from 5 to 8 pcs')).toBeOnTheScreen();
});

test('sends nothing when the negative stock is not confirmed', async () => {
  const requests = mockApi('post', '/stock-batches', savedBatch);
  const { user } = await renderOutgoingRow('5');

  await user.press(screen.getByRole('button', { name: 'Save 1 row' }));
  await user.press(await screen.findByRole('button', { name: 'Cancel' }));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Save 1 row' })).toBeEnabled());
  expect(requests).toHaveLength(0);
});

test('asks with the current stock when another user has lowered it', async () => {
  const { user } = await renderOutgoingRow('2');
  mockApi('post', '/stock-batches', new ApiError('stock_negative', { status: 409 }));
  mockApi('get', '/products', { items: [{ ...coin, stock: '1' }] });

  await user.press(screen.getByRole('button', { name: 'Save 1 row' }));

  expect(await screen.findByText('Çeyrek altın: −1 pcs')).toBeOnTheScreen();
});

test.each([
  ['', 'This field is required.'],
  ['0', 'Enter a value above zero.'],
  ['1.5', 'Enter a whole number.'],
  ['1000001', 'Enter at most 1,000,000.'],
])('rejects the quantity "%s"', async (quantity, expectedMessage) => {
  const { user } = await renderOutgoingRow(quantity);

  await user.press(screen.getByRole('button', { name: 'Save 1 row' }));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('repeats a failed save with the same batch ID and rows', async () => {
  const requests = mockApi('post', '/stock-batches', new ApiError('network_error'));
  const { user } = await renderOutgoingRow('1');
  await user.press(screen.getByRole('button', { name: 'Save 1 row' }));
  await screen.findByText(/Could not reach the server/);

  await user.press(screen.getByRole('button', { name: 'Save 1 row' }));

  await waitFor(() => expect(requests[1]?.body).toEqual(requests[0]?.body));
});

test('names the new target branch when access to the active one is revoked', async () => {
  await renderOutgoingRow('1');

  mockApi('get', '/me', { ...managerProfile, branches: [secondBranch] });
  await act(() => refreshProfile());
  await advanceTime(0);

  expect(await screen.findByRole('alert')).toHaveTextContent(/will be saved to Kadıköy/);
});

test('needs a connection to save', async () => {
  await renderOutgoingRow('1');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Save 1 row' })).toBeDisabled();
});

test('renders only the edited one of 100 rows for each keystroke', async () => {
  await renderRows(
    Array.from({ length: 100 }, (_, index) =>
      buildProduct({ id: `product-${index}`, name: `Product ${index}` })
    )
  );
  const input = within(await screen.findByLabelText('Product 50')).getByLabelText('Quantity');
  const renderRow = jest.mocked(BulkStockRow).mockClear();

  for (const text of ['1', '12', '125']) fireEvent.changeText(input, text);

  expect(renderRow.mock.calls.map(([{ product }]) => product.id)).toEqual([
    'product-50',
    'product-50',
    'product-50',
  ]);
});
