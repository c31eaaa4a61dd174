import { expiredCard, genuineCard, SimulatedChip } from '@miyar/dev-chip';

import {
  countRepeatedBlocks,
  createCardWithPortrait,
  createReader,
  PORTRAIT_LENGTH,
  readCard,
} from './helpers';

async function interruptRead(chip: SimulatedChip, commandLimit: number) {
  const reader = createReader();
  await expect(reader.readCard(chip.connect({ commandLimit }))).rejects.toMatchObject({
    code: 'connection_lost',
  });
  return reader;
}

test('a read interrupted at 80% fetches one block twice', async () => {
  const card = createCardWithPortrait(PORTRAIT_LENGTH);
  const { commandCount } = (await readCard(card)).chip;
  const chip = new SimulatedChip(card);
  const reader = await interruptRead(chip, Math.round(commandCount * 0.8));

  await reader.readCard(chip.connect());

  expect(countRepeatedBlocks(chip)).toBe(1);
});

test('a read interrupted at any command resumes to the same files', async () => {
  const card = createCardWithPortrait(600);
  const expected = await readCard(card);
  for (let commandLimit = 0; commandLimit < expected.chip.commandCount; commandLimit++) {
    const chip = new SimulatedChip(card);
    const reader = await interruptRead(chip, commandLimit);

    expect((await reader.readCard(chip.connect())).files).toEqual(expected.files);
  }
});

test('a read completes over connections that each last only 12 commands', async () => {
  const chip = new SimulatedChip(genuineCard);
  const reader = createReader();

  let data;
  for (let connectionCount = 0; connectionCount < 40 && !data; connectionCount++) {
    data = await reader.readCard(chip.connect({ commandLimit: 12 })).catch(() => undefined);
  }

  expect(data?.files.dg2).toEqual(genuineCard.files.dg2);
});

test("another person's card is reported as a different card", async () => {
  const reader = await interruptRead(new SimulatedChip(genuineCard), 40);

  await expect(reader.readCard(new SimulatedChip(expiredCard).connect())).rejects.toMatchObject({
    code: 'different_card',
  });
});

test.each([
  ['before', 12],
  ['after', 40],
])(
  'another chip with the same access values is read from the start, %s EF.SOD was complete',
  async (_name, commandLimit) => {
    const reader = await interruptRead(new SimulatedChip(genuineCard), commandLimit);
    const otherChip = new SimulatedChip({ ...expiredCard, holder: genuineCard.holder });

    const { files } = await reader.readCard(otherChip.connect());

    expect(files).toEqual({ ...expiredCard.files, com: undefined });
  }
);
