import axios from 'axios';

import { createApiClient } from './createApiClient';

const api = createApiClient(axios.create({ baseURL: 'https://api.test' }));

function uploadSignature(bytes: Uint8Array) {
  return api.put('/verifications/{id}/files/{kind}/{sha256}', {
    path: { id: 'record-1', kind: 'signature', sha256: 'abc' },
    body: bytes,
  });
}

test('passes the bytes of an upload to fetch', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response(null, { status: 204 }));

  await uploadSignature(Uint8Array.of(0, 255));

  const request = fetchSpy.mock.lastCall?.[0] as Request;
  expect([...new Uint8Array(await request.arrayBuffer())]).toEqual([0, 255]);
});

test('reports an upload that fetch rejects as a network error', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('connection reset'));

  await expect(uploadSignature(Uint8Array.of(1))).rejects.toMatchObject({ code: 'network_error' });
});
