import { ApiError } from '@/api';
import { encryptedDatabase } from '@/storage/encryptedStore';
import { createMemoryFiles, mockApi, sampleRequest, sampleVerification } from '@/testing';

import { createSignatureFile } from './localFiles';
import { sendQueue } from './sendQueue';
import { VerificationQueue } from './VerificationQueue';

const FILE_PATH = '/verifications/{id}/files/{kind}/{sha256}';
const signature = createSignatureFile(new Uint8Array(32).fill(0x41));

async function createQueueWithItem(): Promise<VerificationQueue> {
  const queue = new VerificationQueue('user-1', createMemoryFiles());
  await queue.saveItem(sampleRequest, [signature]);
  return queue;
}

function reopenQueue({ userId, privateFiles }: VerificationQueue): VerificationQueue {
  return new VerificationQueue(userId, privateFiles);
}

function sendWithReply(queue: VerificationQueue, reply: typeof sampleVerification | ApiError) {
  mockApi('put', FILE_PATH, undefined);
  mockApi('post', '/verifications', reply);
  return sendQueue(queue, new AbortController().signal);
}

test('an item and its files survive a restart', async () => {
  const queue = reopenQueue(await createQueueWithItem());

  const files = await Promise.all(queue.items.getState().map((item) => queue.readFiles(item)));

  expect(files).toEqual([[signature]]);
});

test('neither the fields nor the files are stored in plain text', async () => {
  const { privateFiles } = await createQueueWithItem();

  const values = encryptedDatabase
    .getAllKeys()
    .map((key) => atob(encryptedDatabase.getString(key) ?? ''));
  const files = await Promise.all((await privateFiles.listFileNames()).map(privateFiles.readFile));

  expect(values).toEqual([expect.not.stringContaining('10000000146')]);
  expect(files.map((bytes) => String.fromCharCode(...bytes))).toEqual([
    expect.not.stringContaining('AAAAAAAA'),
  ]);
});

test('another user sees no items and deletes no files', async () => {
  const { privateFiles } = await createQueueWithItem();
  const otherQueue = new VerificationQueue('user-2', privateFiles);

  await otherQueue.deleteUnusedFiles();

  expect(otherQueue.items.getState()).toEqual([]);
  expect(await privateFiles.listFileNames()).toHaveLength(1);
});

test('a failed file write stores no item', async () => {
  const writeFile = () => Promise.reject(new Error('disk full'));
  const queue = new VerificationQueue('user-1', { ...createMemoryFiles(), writeFile });

  await expect(queue.saveItem(sampleRequest, [signature])).rejects.toThrow('disk full');
  expect(reopenQueue(queue).items.getState()).toEqual([]);
});

test('a confirmed record leaves nothing on the phone', async () => {
  const queue = await createQueueWithItem();

  await sendWithReply(queue, sampleVerification);

  expect(reopenQueue(queue).items.getState()).toEqual([]);
  expect(await queue.privateFiles.listFileNames()).toEqual([]);
});

test('the record is not sent while an upload fails', async () => {
  const requests = mockApi('post', '/verifications', sampleVerification);
  mockApi('put', FILE_PATH, new ApiError('service_unavailable', { status: 503 }));

  await sendQueue(await createQueueWithItem(), new AbortController().signal);

  expect(requests).toEqual([]);
});

test.each([
  new ApiError('network_error'),
  new ApiError('internal_error', { status: 500 }),
  new ApiError('unauthenticated', { status: 401 }),
  new ApiError('rate_limited', { status: 429 }),
])('an item keeps waiting after $code', async (error) => {
  const queue = await createQueueWithItem();
  const itemsBefore = queue.items.getState();

  await sendWithReply(queue, error);

  expect(reopenQueue(queue).items.getState()).toEqual(itemsBefore);
});

test('a rejected item stays with its reason', async () => {
  const queue = await createQueueWithItem();

  await sendWithReply(queue, new ApiError('card_expired', { status: 403 }));

  expect(reopenQueue(queue).items.getState()).toMatchObject([{ rejectionCode: 'card_expired' }]);
});

test('an item that was deleted on the server is dropped', async () => {
  const queue = await createQueueWithItem();

  await sendWithReply(queue, new ApiError('verification_deleted', { status: 410 }));

  expect(queue.items.getState()).toEqual([]);
});

test.each([new ApiError('internal_error', { status: 500 }), new ApiError('network_error')])(
  'an upload that fails with $code does not block the next item',
  async (error) => {
    const queue = await createQueueWithItem();
    await queue.saveItem(
      { ...sampleRequest, id: 'later', captured_at: '2027-01-09T00:00:00Z' },
      []
    );
    mockApi('put', FILE_PATH, error);
    mockApi('post', '/verifications', sampleVerification);

    await sendQueue(queue, new AbortController().signal);

    expect(queue.findItem('later')).toBeUndefined();
  }
);
