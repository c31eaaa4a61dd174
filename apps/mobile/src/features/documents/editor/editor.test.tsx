import { act, screen, waitFor } from '@testing-library/react-native';

import { refreshProfile } from '@/session/session';
import {
  advanceTime,
  buildDraft,
  buildProduct,
  managerProfile,
  mockApi,
  mockEditorData,
  renderScreen,
  secondBranch,
  staffProfile,
} from '@/testing';

import { EditDraftScreen } from './EditDraftScreen';
import { NewDocumentScreen } from './NewDocumentScreen';

const coin = buildProduct({ id: 'coin', name: 'Çeyrek altın', unit: 'piece', unit_grams: '1.754' });
const bullion = buildProduct({ id: 'bullion', name: 'Külçe', tax_treatment: 'exempt' });

beforeEach(() => mockEditorData({ products: [buildProduct(), coin, bullion] }));

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

async function startDocument({ productName = '22 ayar bilezik', docType = 'invoice' } = {}) {
  const { user } = await renderScreen(<NewDocumentScreen />, {
    params: { doc_type: docType, contact_id: 'contact-1' },
  });
  await user.press(await screen.findByRole('button', { name: 'Product' }));
  await user.press(await screen.findByRole('radio', { name: new RegExp(productName) }));
  return user;
}

async function openDraft(draft = buildDraft()) {
  mockApi('get', '/documents/{id}', draft);
  const { user } = await renderScreen(<EditDraftScreen />, { params: { id: draft.id } });
  await screen.findByRole('button', { name: /Ayşe Yıldırım/ });
  return user;
}

test("a product's price starts at its purity times the day's rate", async () => {
  await startDocument();

  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('1,923.60');
});

test('a coin is priced by the piece', async () => {
  await startDocument({ productName: coin.name });

  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('3,373.99');
});

test('a typed price survives a change of rate', async () => {
  const user = await startDocument();

  await user.paste(screen.getByLabelText('Unit price'), '2500');
  await user.paste(screen.getByLabelText('Pure rate'), '2200');

  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('2,500.00');
});

test('the preview needs a payment method', async () => {
  const user = await startDocument();
  await user.paste(screen.getByLabelText('Quantity'), '10');

  await user.press(getButton('Preview'));

  expect(await screen.findByRole('alert')).toHaveTextContent('This field is required.');
});

test.each([
  ['0', 'Enter a value above zero.'],
  ['-1', 'Enter a value above zero.'],
  ['1000001', 'Enter at most 1,000,000.'],
])('a quantity of %s gets a field error', async (quantity, expectedMessage) => {
  const user = await openDraft();

  await user.paste(screen.getByLabelText('Quantity'), quantity);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('an amount above the limit gets a field error', async () => {
  const user = await openDraft();
  await user.paste(screen.getByLabelText('Unit price'), '9000000000');

  await user.press(getButton('Preview'));

  expect(await screen.findByRole('alert')).toHaveTextContent(/₺10 billion/);
});

test('e-Invoice is blocked for an unregistered buyer', async () => {
  const user = await openDraft();
  await user.press(screen.getByRole('radio', { name: 'e-Invoice' }));

  await user.press(getButton('Preview'));

  expect(await screen.findByRole('alert')).toHaveTextContent(/not registered for e-Invoice/);
});

test('staff with one branch choose neither branch nor series', async () => {
  await renderScreen(<NewDocumentScreen />, { profile: staffProfile });
  await screen.findByRole('button', { name: 'Preview' });

  expect(screen.queryByText(/^(Branch|Series)$/)).toBeNull();
});

test('a reopened draft is saved under its version', async () => {
  const updates = mockApi('put', '/documents/{id}', buildDraft({ version: 4 }));
  const user = await openDraft(buildDraft({ version: 3 }));
  await user.paste(screen.getByLabelText('Quantity'), '12,5');

  await user.press(getButton('Save draft'));

  await waitFor(() =>
    expect(updates[0]?.body).toMatchObject({
      expected_version: 3,
      fields: { lines: [{ grams: '12.5', unit_price: '2000' }] },
    })
  );
});

test('splitting moves the bullion to a draft of its own', async () => {
  const creations = mockApi('post', '/documents', buildDraft({ id: 'document-2' }));
  const lines = buildDraft().lines.flatMap((line) => [
    { ...line, product_id: bullion.id, grams: '5' },
    line,
  ]);
  const user = await openDraft(buildDraft({ lines }));

  await user.press(getButton('Preview'));
  await user.press(await screen.findByRole('button', { name: 'Split' }));

  expect(await screen.findByRole('button', { name: /^Quantity/ })).toHaveTextContent(/12.00 g/);
  expect(creations[0]?.body.fields.lines).toMatchObject([{ product_id: bullion.id }]);
});

test('a dispatch note with a carrier needs no driver and no prices', async () => {
  const creations = mockApi('post', '/documents', buildDraft());
  const user = await startDocument({ docType: 'dispatch' });
  await user.press(screen.getByRole('radio', { name: 'Carrier' }));
  const texts = {
    Quantity: '10',
    'Delivery address': 'Bağdat Cad. 5',
    District: 'Kadıköy',
    City: 'İstanbul',
    'Postal code': '34710',
    'Company name': 'Örnek Kargo',
    'Tax ID': '4540536920',
  };
  for (const [label, text] of Object.entries(texts))
    await user.paste(screen.getByLabelText(label), text);

  await user.press(getButton('Save draft'));

  await waitFor(() =>
    expect(creations[0]?.body.fields.shipment).toEqual({
      address: 'Bağdat Cad. 5',
      district: 'Kadıköy',
      city: 'İstanbul',
      postal_code: '34710',
      carrier: { name: 'Örnek Kargo', tax_id: '4540536920' },
    })
  );
});

test('several lines show their total', async () => {
  await openDraft(buildDraft({ lines: buildDraft().lines.flatMap((line) => [line, line]) }));

  expect(screen.getByText('₺48,000.00')).toBeVisible();
});

describe('after access to the active branch is revoked', () => {
  async function revokeBranchWhileEditing() {
    const user = await startDocument();
    await user.paste(screen.getByLabelText('Quantity'), '10');
    mockApi('get', '/me', { ...managerProfile, branches: [secondBranch] });
    await act(() => refreshProfile());
    await advanceTime(0);
  }

  test('typed values stay', async () => {
    await revokeBranchWhileEditing();

    expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('10.00');
  });

  test('a user with one remaining branch is asked to select it', async () => {
    await revokeBranchWhileEditing();

    expect(getButton('Branch')).toBeEnabled();
    expect(screen.getByRole('alert')).toHaveTextContent(/no longer have access/);
  });
});
