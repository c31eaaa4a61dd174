import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError, type Document } from '@/api';
import {
  buildDayRates,
  buildDocument,
  buildDraft,
  mockApi,
  mockEditorData,
  renderScreen,
  secondBranch,
  setOnline,
} from '@/testing';

import { NewDocumentScreen } from '../editor/NewDocumentScreen';
import { IssuePromptHost } from '../issuing/IssuePromptHost';

const ruleError = new ApiError('rule_warning_unacknowledged', {
  status: 409,
  params: { warnings: [{ rule_id: 'rule-1', subject: 'Ayşe Yıldırım', warning: 'Önce arayın' }] },
});

beforeEach(() => mockEditorData());

/** Opens the preview of a movement of 19,236, which is 10 g at the day's rate. */
async function openPreview(docType = 'invoice') {
  const creations = mockApi('post', '/documents', buildDraft());
  const params = {
    doc_type: docType,
    contact_id: 'contact-1',
    bank_movement_id: 'movement-1',
    branch_id: secondBranch.id,
    amount: '19236',
  };
  const { user, pressButton, getUrl } = await renderScreen(
    <>
      <NewDocumentScreen />
      <IssuePromptHost />
    </>,
    { params }
  );
  await screen.findByText('Ayşe Yıldırım');

  async function changeQuantity(text: string) {
    await pressButton(/^Quantity/);
    await user.paste(screen.getByLabelText('Quantity'), text);
  }

  return { user, getUrl, creations, pressButton, changeQuantity };
}

function mockIssueReplies(...replies: (Document | ApiError)[]) {
  return mockApi('post', '/documents/{id}/issue', () => replies.shift() ?? buildDocument());
}

test("a movement's invoice is issued with one tap, with its branch and derived grams", async () => {
  mockIssueReplies();
  const { getUrl, creations, pressButton } = await openPreview();

  await pressButton('Issue invoice');

  await waitFor(() => expect(getUrl()).toBe('/documents/document-1'));
  expect(creations[0]?.body).toMatchObject({
    bank_movement_id: 'movement-1',
    fields: {
      branch_id: secondBranch.id,
      payment_method: 'transfer',
      lines: [{ grams: '10', unit_price: '1923.6', gram_mode: 'rate' }],
    },
  });
});

test('in rate mode a new quantity changes the rate', async () => {
  const { changeQuantity } = await openPreview();

  await changeQuantity('12');

  expect(screen.getByText('₺1,750.00')).toBeVisible();
});

test('an ambiguous quantity shows how it was read when the field is left', async () => {
  const { changeQuantity } = await openPreview();

  await changeQuantity('1,754');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1,754.00');
});

test('switching to price mode recomputes from the original price', async () => {
  const { user, changeQuantity } = await openPreview();
  await changeQuantity('12');

  await user.press(screen.getByRole('radio', { name: 'Price changes' }));

  expect(screen.getByText('₺1,923.60')).toBeVisible();
  expect(screen.getByRole('alert')).toHaveTextContent(/differs from the bank movement/);
});

test('a price below the bullion value warns', async () => {
  const { changeQuantity } = await openPreview();

  await changeQuantity('12');

  expect(screen.getByRole('alert')).toHaveTextContent(/below its bullion value/);
});

test('a quantity of zero is not issued', async () => {
  const { creations, changeQuantity, pressButton } = await openPreview();
  await changeQuantity('0');

  await pressButton('Issue invoice');

  expect(await screen.findByText('Enter a value above zero.')).toBeVisible();
  expect(creations).toHaveLength(0);
});

test('a confirmed rule warning is sent as acknowledged', async () => {
  mockIssueReplies();
  const { pressButton } = await openPreview();
  const creations = mockApi('post', '/documents', ({ body }) =>
    body.acknowledged_rule_ids ? buildDraft() : ruleError
  );

  await pressButton('Issue invoice');
  await pressButton('Continue');

  await waitFor(() => expect(creations[1]?.body.acknowledged_rule_ids).toEqual(['rule-1']));
});

test("the day's exchange price is asked for at issue", async () => {
  const issues = mockIssueReplies(
    new ApiError('reference_rate_required', { status: 409, params: { metal: 'gold' } })
  );
  const rateUpdates = mockApi('put', '/rates/reference', buildDayRates());
  const { user, pressButton } = await openPreview();

  await pressButton('Issue invoice');
  await user.paste(await screen.findByLabelText('Closing price per pure gram'), '6,800');
  await pressButton('Save and continue');

  await waitFor(() => expect(issues).toHaveLength(2));
  expect(rateUpdates[0]?.body).toEqual({ metal: 'gold', rate: '6800' });
});

test("an e-expense voucher is issued after the seller's code", async () => {
  const issues = mockIssueReplies(new ApiError('seller_confirmation_required', { status: 409 }));
  mockApi(
    'get',
    '/documents/{id}',
    buildDraft({ party: { name: 'Ayşe', tax_id: '10000000146', phone: '+905321234567' } })
  );
  mockApi('post', '/auth/otp', {
    phone: '+905321234567',
    expires_in_seconds: 300,
    resend_in_seconds: 60,
  });
  const confirmations = mockApi('post', '/documents/{id}/seller-confirmation', buildDraft());
  const { pressButton } = await openPreview('e_expense');

  await pressButton('Confirm by SMS and issue');
  await pressButton('Send code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

  await waitFor(() => expect(issues).toHaveLength(2));
  expect(confirmations[0]?.body).toEqual({ phone: '+905321234567', code: '123456' });
});

test('issuing again after a lost response creates no second document', async () => {
  const issues = mockIssueReplies(new ApiError('network_error'));
  const { creations, pressButton } = await openPreview();
  await pressButton('Issue invoice');
  await screen.findByText(/Could not reach the server/);

  await pressButton('Issue invoice');

  await waitFor(() => expect(issues).toHaveLength(2));
  expect(creations).toHaveLength(1);
});

test('offline, issuing needs a connection', async () => {
  await openPreview();

  await setOnline(false);

  expect(screen.getByText('Needs connection')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Issue invoice' })).toBeDisabled();
});
