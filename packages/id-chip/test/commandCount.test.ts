import { SimulatedChip } from '@miyar/dev-chip';
import { hexToBytes } from '@noble/hashes/utils.js';

import { NO_BYTES } from '../src/bytes';
import {
  countBlocks,
  createCardWithPortrait,
  createReader,
  EXTENDED_ATR_INFO,
  interceptResponses,
  PORTRAIT_LENGTH,
  readCard,
} from './helpers';

const shortCard = createCardWithPortrait(PORTRAIT_LENGTH);
const extendedCard = createCardWithPortrait(PORTRAIT_LENGTH, { atrInfo: EXTENDED_ATR_INFO });

function findLongestBlockLength(chip: SimulatedChip): number {
  return Math.max(...chip.servedBlocks.map((block) => block.length));
}

test('a 20 KB portrait takes at most 90 short commands', async () => {
  expect(countBlocks((await readCard(shortCard)).chip, 'dg2')).toBeLessThanOrEqual(90);
});

test('a 20 KB portrait takes at most 12 commands with extended length', async () => {
  const { chip } = await readCard(extendedCard, { supportsExtendedLength: true });

  expect(countBlocks(chip, 'dg2')).toBeLessThanOrEqual(12);
});

test.each([
  ['phone', extendedCard, false],
  ['chip', shortCard, true],
])(
  'only short commands are sent when the %s lacks extended length',
  async (_name, card, supportsExtendedLength) => {
    expect(findLongestBlockLength((await readCard(card, { supportsExtendedLength })).chip)).toBe(
      231
    );
  }
);

test('blocks fit the response limit of 1024 bytes that a chip declares', async () => {
  const card = createCardWithPortrait(PORTRAIT_LENGTH, {
    atrInfo: hexToBytes('7F66080202040002020400'),
  });

  expect(
    findLongestBlockLength((await readCard(card, { supportsExtendedLength: true })).chip)
  ).toBe(999);
});

test('short commands are used after a phone fails on its first long response', async () => {
  const chip = new SimulatedChip(extendedCard);
  const connect = () =>
    interceptResponses(chip.connect({ supportsExtendedLength: true }), (response) =>
      response.length > 261 ? NO_BYTES : response
    );
  const reader = createReader();
  await expect(reader.readCard(connect())).rejects.toMatchObject({ code: 'connection_lost' });

  expect((await reader.readCard(connect())).files.dg2).toEqual(extendedCard.files.dg2);
});
