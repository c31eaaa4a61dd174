import { screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api';
import {
  createMemoryFiles,
  managerProfile,
  mockApi,
  renderApp,
  sampleRequest,
  sampleVerification,
} from '@/testing';

import { VerificationQueue } from './VerificationQueue';

async function renderWithRejectedRecord(url: string) {
  const privateFiles = createMemoryFiles();
  await new VerificationQueue(managerProfile.id, privateFiles).saveItem(sampleRequest, []);
  mockApi('get', '/verifications', { items: [], next_cursor: null });
  mockApi('post', '/verifications', new ApiError('phone_proof_invalid'));
  return renderApp({ url, adapters: { privateFiles } });
}

async function openRejectedRecord() {
  const { user } = await renderWithRejectedRecord('/verifications');
  await user.press(
    await screen.findByRole('button', { name: 'Seal of Gülşah Çetinkaya: Not accepted' })
  );
  return user;
}

test('Home reports a rejected record', async () => {
  await renderWithRejectedRecord('/');

  expect(await screen.findByText('1 record was not accepted')).toBeOnTheScreen();
});

test('the list shows why a record was rejected', async () => {
  await openRejectedRecord();

  expect(screen.getByText(/Verify the number again/)).toBeOnTheScreen();
});

test('a corrected record is sent again under its ID', async () => {
  const user = await openRejectedRecord();
  const requests = mockApi('post', '/verifications', sampleVerification);

  await user.press(screen.getByRole('button', { name: 'Correct and send again' }));
  await user.press(await screen.findByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({ ...sampleRequest, phone_proof: undefined })
  );
});
