import { mockApi } from '@/testing/mockApi';

import { ApiError } from './ApiError';
import { api, setCredentials } from './client';

const FILE_PATH = '/verifications/{id}/files/{kind}/{sha256}';
const path = { id: 'record-1', kind: 'signature', sha256: 'abc' } as const;

test('escapes path parameters', async () => {
  const requests = mockApi('get', FILE_PATH, new Uint8Array());

  await api.download(FILE_PATH, { path: { ...path, id: 'a/b?c' } });

  expect(requests[0]?.path.id).toBe('a%2Fb%3Fc');
});

test('uploads only the bytes of a view', async () => {
  const requests = mockApi('put', FILE_PATH, undefined);

  await api.put(FILE_PATH, { path, body: Uint8Array.of(1, 2, 3, 4).subarray(1, 3) });

  expect(requests[0]?.body).toEqual(Uint8Array.of(2, 3));
});

test('downloads bytes', async () => {
  mockApi('get', FILE_PATH, Uint8Array.of(0, 255));

  await expect(api.download(FILE_PATH, { path })).resolves.toEqual(Uint8Array.of(0, 255));
});

test('decodes the problem of a failed download', async () => {
  mockApi('get', FILE_PATH, new ApiError('not_found', { status: 404 }));

  await expect(api.download(FILE_PATH, { path })).rejects.toMatchObject({
    code: 'not_found',
    status: 404,
  });
});

test('reports a request without a response as a network error', async () => {
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'network_error' });
});

test('sends the bearer token', async () => {
  const requests = mockApi('post', '/auth/sign-out', undefined);
  setCredentials({ token: 'secret' });

  await api.post('/auth/sign-out');

  expect(requests[0]?.authorization).toBe('Bearer secret');
});

test('ignores a 401 for a token that has since been replaced', async () => {
  const onRejected = jest.fn();
  setCredentials({ token: 'old', onRejected });
  mockApi('get', '/me', () => {
    setCredentials({ token: 'new', onRejected });
    return new ApiError('unauthenticated', { status: 401 });
  });

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(onRejected).not.toHaveBeenCalled();
});
