import { encodeBase64 } from './base64';

test.each([0, 1, 2, 8192, 8193, 1_000_000])('encodes %i bytes as Node does', (length) => {
  const bytes = Uint8Array.from({ length }, (_, index) => index % 257);

  expect(encodeBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
});
