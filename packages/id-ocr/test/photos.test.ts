import path from 'node:path';

import { nodeRuntime } from '../scripts/nodeAdapters';
import { readCard } from '../scripts/readCard';
import { createDocumentReader, type DocumentReader } from '../src';
import { cards } from './fixtures/expected.json';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');

let reader: DocumentReader;
beforeAll(async () => {
  reader = await createDocumentReader(nodeRuntime, 2027);
});
afterAll(() => reader.release());

test.each(cards)('reads every field of card $id', async (card) => {
  const { fields } = await readCard(reader, FIXTURE_DIRECTORY, card);

  expect(fields).toMatchObject(card.fields);
});
