import {
  type Card,
  type ChipOptions,
  createFailure,
  expiredCard,
  genuineCard,
  replaceFiles,
  SimulatedChip,
} from '@miyar/dev-chip';
import { hexToBytes } from '@noble/hashes/utils.js';

import { Instruction, Status } from '../src/apdu';
import { createReader, encodeCardAccess, formatHex, readCard } from './helpers';

const paceCard = replaceFiles(genuineCard, { cardAccess: encodeCardAccess(['0202', 13]) });

function failInstruction(
  instruction: number,
  status: number = Status.instructionNotSupported
): ChipOptions {
  return {
    overrideResponse: ({ header }) =>
      header[1] === instruction ? createFailure(status) : undefined,
  };
}

const withoutBac = failInstruction(Instruction.getChallenge);

function readWithWrongValues(card: Card, options?: ChipOptions) {
  return createReader({ accessValues: expiredCard.holder }).readCard(
    new SimulatedChip(card, options).connect()
  );
}

test.each([
  ['AES-128 on P-256', '0202', 12],
  ['AES-128 on brainpoolP256r1', '0202', 13],
  ['AES-192 on P-384', '0203', 15],
  ['AES-256 on brainpoolP384r1', '0204', 16],
  ['AES-256 on brainpoolP512r1', '0204', 17],
  ['AES-256 on P-521', '0204', 18],
])('reads a chip that offers only PACE with %s', async (_name, oidSuffix, curveId) => {
  const card = replaceFiles(genuineCard, { cardAccess: encodeCardAccess([oidSuffix, curveId]) });

  expect((await readCard(card, withoutBac)).holder).toEqual(genuineCard.holder);
});

test('names the curve when the chip offers several PACE variants', async () => {
  const card = replaceFiles(genuineCard, {
    cardAccess: encodeCardAccess(['0102', 2], ['0202', 13]),
  });
  const templates: string[] = [];

  await readCard(card, {
    overrideResponse: ({ header, data }, response) => {
      if (header[1] === Instruction.manageSecurityEnvironment) templates.push(formatHex(data));
      return response;
    },
  });

  expect(templates).toEqual(['800A04007F0007020204020283010184010D']);
});

test('falls back to BAC when PACE fails', async () => {
  const { holder } = await readCard(paceCard, failInstruction(Instruction.generalAuthenticate));

  expect(holder).toEqual(genuineCard.holder);
});

test.each([
  ['offers only an unsupported variant', encodeCardAccess(['0102', 2])],
  ['is malformed', hexToBytes('3105')],
])('falls back to BAC when EF.CardAccess %s', async (_name, cardAccess) => {
  expect((await readCard(replaceFiles(genuineCard, { cardAccess }))).holder).toEqual(
    genuineCard.holder
  );
});

test.each(['6300', '6982', '6985', '6A80'])(
  'BAC status %s means wrong access values',
  async (status) => {
    const options = failInstruction(Instruction.externalAuthenticate, parseInt(status, 16));

    await expect(readWithWrongValues(genuineCard, options)).rejects.toMatchObject({
      code: 'access_denied',
    });
  }
);

test('wrong access values are reported for a chip that offers only PACE', async () => {
  await expect(readWithWrongValues(paceCard, withoutBac)).rejects.toMatchObject({
    code: 'access_denied',
  });
});

test('a chip without the travel document application is not an ID card', async () => {
  const bankCardOptions = failInstruction(Instruction.select, Status.fileNotFound);

  await expect(readCard(genuineCard, bankCardOptions)).rejects.toMatchObject({
    code: 'not_an_id_card',
  });
});
