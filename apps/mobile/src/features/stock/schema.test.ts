import { parsePurity } from './schema';

test.each([
  ['916', '0.916'],
  ['0,916', '0.916'],
  ['0.585', '0.585'],
  ['999,9', '0.9999'],
  ['1000', '1'],
  ['22', undefined],
  ['1001', undefined],
])('reads the purity %s as %s', (text, expected) => {
  expect(parsePurity(text)).toBe(expected);
});
