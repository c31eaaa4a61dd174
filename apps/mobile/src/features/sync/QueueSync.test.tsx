import { ApiError } from '@/api';
import {
  advanceTime,
  createMemoryFiles,
  managerProfile,
  mockApi,
  renderScreen,
  sampleRequest,
  sampleVerification,
  setOnline,
} from '@/testing';

import { QueueSync } from './QueueSync';
import { VerificationQueue } from './VerificationQueue';

async function renderWithItem(isOnline: boolean): Promise<void> {
  const privateFiles = createMemoryFiles();
  await new VerificationQueue(managerProfile.id, privateFiles).saveItem(sampleRequest, []);
  await renderScreen(<QueueSync />, { adapters: { privateFiles }, isOnline });
}

test('sends when the connection returns', async () => {
  const requests = mockApi('post', '/verifications', sampleVerification);
  await renderWithItem(false);
  expect(requests).toHaveLength(0);

  await setOnline(true);

  expect(requests).toMatchObject([{ body: sampleRequest }]);
});

test('repeats the same request after a lost response', async () => {
  const requests = mockApi('post', '/verifications', new ApiError('network_error'));
  await renderWithItem(true);

  await advanceTime(10_000);

  expect(requests.map(({ body }) => body)).toEqual([sampleRequest, sampleRequest]);
});

test('does not repeat a rejected request', async () => {
  const requests = mockApi('post', '/verifications', new ApiError('phone_proof_invalid'));
  await renderWithItem(true);

  await advanceTime(60_000);

  expect(requests).toHaveLength(1);
});
