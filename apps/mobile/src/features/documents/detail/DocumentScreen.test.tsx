import { screen, waitFor } from '@testing-library/react-native';

import type { Document } from '@/api';
import { buildDocument, buildDraft, mockApi, renderScreen, staffProfile } from '@/testing';

import { DocumentScreen } from './DocumentScreen';

const timedOutInvoice = buildDocument({
  status: 'failed',
  send_state: 'unknown',
  failure_code: 'integrator_unreachable',
  is_cancellable: false,
});

async function renderDocument(record: Document, options: Parameters<typeof renderScreen>[1] = {}) {
  mockApi('get', '/documents/{id}', record);
  const result = await renderScreen(<DocumentScreen />, { ...options, params: { id: record.id } });
  await screen.findByText('Ayşe Yıldırım');
  return result;
}

test('Retry issues a failed document', async () => {
  const { user } = await renderDocument(timedOutInvoice);
  mockApi('post', '/documents/{id}/issue', buildDocument());
  mockApi('get', '/documents/{id}', buildDocument());

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Issued')).toBeVisible();
});

test('a document with an unknown outcome cannot be edited or deleted', async () => {
  await renderDocument(timedOutInvoice);

  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
});

test('an unknown outcome names the access key that blocks it', async () => {
  await renderDocument({ ...timedOutInvoice, failure_code: 'integrator_credentials_rejected' });

  expect(screen.getByText(/did not accept the access key/)).toBeVisible();
});

test('a rejected access key says where to replace it', async () => {
  await renderDocument({ ...timedOutInvoice, failure_code: 'integrator_credentials_rejected' });

  expect(screen.getByText(/enter a new key in Menu, under Integrations/)).toBeVisible();
});

test('a document that the server retries warns against creating it again', async () => {
  await renderDocument(
    buildDraft({
      status: 'failed',
      failure_code: 'integrator_unreachable',
      retry_deadline: '2027-01-11T09:00:00Z',
    })
  );

  expect(screen.getByText(/Do not create this document again/)).toBeVisible();
});

test("a rejection shows the integrator's reason", async () => {
  await renderDocument(
    buildDraft({
      status: 'failed',
      send_state: 'rejected',
      failure_code: 'integrator_rejected',
      integrator_message: 'Kontör yetersiz',
    })
  );

  expect(screen.getByRole('alert')).toHaveTextContent(/Kontör yetersiz/);
});

test('the PDF is shared under the document number', async () => {
  mockApi('get', '/documents/{id}/pdf', new Uint8Array([1]));
  const { user, adapters } = await renderDocument(buildDocument());

  await user.press(screen.getByRole('button', { name: 'Share PDF' }));

  await waitFor(() =>
    expect(adapters.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'KPC2027000000001.pdf' })
    )
  );
});

test('a manager cancels with a reason', async () => {
  const cancellations = mockApi(
    'post',
    '/documents/{id}/cancel',
    buildDocument({ status: 'cancelled' })
  );
  const { user } = await renderDocument(buildDocument());

  await user.press(screen.getByRole('button', { name: 'Cancel document' }));
  await user.paste(screen.getByLabelText('Reason'), 'Yanlış tutar');
  await user.press(screen.getByRole('button', { name: 'Confirm cancellation' }));

  await waitFor(() => expect(cancellations[0]?.body).toEqual({ reason: 'Yanlış tutar' }));
});

test('staff cannot cancel', async () => {
  await renderDocument(buildDocument(), { profile: staffProfile });

  expect(screen.queryByRole('button', { name: 'Cancel document' })).toBeNull();
});
