import {
  childCard,
  createFailure,
  createSuccess,
  encodeCom,
  genuineCard,
  replaceFiles,
  SimulatedChip,
} from '@miyar/dev-chip';
import { bytesToNumberBE } from '@noble/curves/utils.js';
import {
  constants,
  createHash,
  createPublicKey,
  generateKeyPairSync,
  publicDecrypt,
} from 'node:crypto';

import { Instruction, Status } from '../src/apdu';
import { decodeInteger, NO_BYTES } from '../src/bytes';
import { FileId, FileTag } from '../src/files';
import type { ReadProgress } from '../src/reader';
import { encodeElement, unwrapElement } from '../src/tlv';
import {
  countBlocks,
  createCardWithPortrait,
  createReader,
  formatHex,
  getFile,
  readCard,
} from './helpers';

describe('files', () => {
  test('returns each file byte for byte', async () => {
    const { files } = await readCard(genuineCard);

    expect({ ...files, com: getFile('com') }).toEqual(genuineCard.files);
  });

  test('returns the holder with Turkish letters, as the server encoded it', async () => {
    expect((await readCard(genuineCard)).holder).toEqual({
      ...genuineCard.holder,
      surname: 'ALTINTAŞ',
    });
  });

  test('returns the JPEG inside DG2', async () => {
    const { portrait = NO_BYTES } = await readCard(genuineCard);

    expect(formatHex(portrait)).toMatch(/^FFD8FF.*FFD9$/);
  });

  test('reads the portrait last, and no file that it does not need', async () => {
    const dg5Tag = 0x65;
    const card = replaceFiles(genuineCard, { com: encodeCom([...Object.values(FileTag), dg5Tag]) });
    const selectedFileIds: number[] = [];

    await readCard(card, {
      overrideResponse: ({ header: [cla, instruction], data }, response) => {
        if (cla !== 0 && instruction === Instruction.select) {
          selectedFileIds.push(decodeInteger(data));
        }
        return response;
      },
    });

    const { dg1, com, dg11, dg12, dg15, sod, dg2 } = FileId;
    expect(selectedFileIds).toEqual([dg1, com, dg11, dg12, dg15, sod, dg2]);
  });

  test('reports the phases in order', async () => {
    const phases = new Set<ReadProgress['phase']>();

    await createReader().readCard(new SimulatedChip(genuineCard).connect(), ({ phase }) =>
      phases.add(phase)
    );

    expect([...phases]).toEqual(['access', 'identity', 'portrait']);
  });

  test('does not read DG2 when the portrait is not needed', async () => {
    const chip = new SimulatedChip(genuineCard);

    await createReader({ shouldReadPortrait: false }).readCard(chip.connect());

    expect(countBlocks(chip, 'dg2')).toBe(0);
  });

  test('reads a file beyond offset 32767', async () => {
    const card = createCardWithPortrait(40_000);

    expect((await readCard(card)).files.dg2).toEqual(card.files.dg2);
  });

  test('omits the unused space after the content of a file', async () => {
    const card = replaceFiles(genuineCard, { dg1: Uint8Array.of(...getFile('dg1'), 0, 0, 0) });

    expect((await readCard(card)).files.dg1).toEqual(getFile('dg1'));
  });

  test('refuses a file of over 128 KiB', async () => {
    await expect(readCard(createCardWithPortrait(128 * 1024))).rejects.toMatchObject({
      code: 'malformed_data',
    });
  });

  test('refuses a DG11 that has the outer tag of DG12', async () => {
    const card = replaceFiles(genuineCard, { dg11: getFile('dg12') });

    await expect(readCard(card)).rejects.toMatchObject({ code: 'malformed_data' });
  });

  test('fails without EF.SOD', async () => {
    await expect(readCard(replaceFiles(genuineCard, { sod: undefined }))).rejects.toMatchObject({
      code: 'command_failed',
    });
  });
});

describe('optional files', () => {
  test("a child's card is read without a portrait", async () => {
    expect(await readCard(childCard)).toMatchObject({
      holder: childCard.holder,
      portrait: undefined,
    });
  });

  test.each([
    ['missing', undefined],
    ['empty', NO_BYTES],
    ['never written', new Uint8Array(300)],
  ])('a listed DG2 that is %s gives no portrait', async (_name, dg2) => {
    expect((await readCard(replaceFiles(genuineCard, { dg2 }))).portrait).toBeUndefined();
  });

  test.each(['6A82', '6982', '6283'])(
    'status %s for DG11 gives the name of the MRZ',
    async (status) => {
      const { holder } = await readCard(genuineCard, {
        overrideResponse: ({ data }) =>
          decodeInteger(data) === FileId.dg11 ? createFailure(parseInt(status, 16)) : undefined,
      });

      expect(holder).toMatchObject({ surname: 'ALTINTAS', givenNames: 'PINAR' });
    }
  );

  test('every data group is tried without EF.COM', async () => {
    const card = replaceFiles(genuineCard, { com: undefined });

    expect((await readCard(card)).files).toEqual(card.files);
  });

  test('DG15 is read although EF.COM does not list it', async () => {
    const card = replaceFiles(genuineCard, { com: encodeCom([FileTag.dg1]) });

    expect((await readCard(card)).files.dg15).toEqual(getFile('dg15'));
  });
});

describe('active authentication', () => {
  function createRsa2048Card() {
    const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const { n = '', d = '' } = privateKey.export({ format: 'jwk' });
    const decodeNumber = (text: string) =>
      bytesToNumberBE(Uint8Array.from(Buffer.from(text, 'base64url')));
    const dg15 = encodeElement(
      FileTag.dg15,
      Uint8Array.from(publicKey.export({ format: 'der', type: 'spki' }))
    );
    return {
      ...replaceFiles(genuineCard, { dg15 }),
      privateKey: { modulus: decodeNumber(n), privateExponent: decodeNumber(d) },
    };
  }

  test('the signature covers the challenge', async () => {
    const { challenge, signature = NO_BYTES } = await readCard(genuineCard);

    const encodedKey = Buffer.from(unwrapElement(getFile('dg15'), FileTag.dg15));
    const key = createPublicKey({ key: encodedKey, format: 'der', type: 'spki' });
    const representative = publicDecrypt({ key, padding: constants.RSA_NO_PADDING }, signature);
    const expectedDigest = createHash('sha256')
      .update(representative.subarray(1, -34))
      .update(challenge)
      .digest();
    expect(representative.subarray(-34, -2)).toEqual(expectedDigest);
  });

  test('a chip without a private key gives no signature', async () => {
    expect((await readCard({ ...genuineCard, privateKey: undefined })).signature).toBeUndefined();
  });

  test('an RSA-2048 signature is requested again with extended length', async () => {
    const { signature } = await readCard(createRsa2048Card(), { supportsExtendedLength: true });

    expect(signature).toHaveLength(256);
  });

  test('a signature that the phone cannot receive is an error', async () => {
    await expect(readCard(createRsa2048Card())).rejects.toMatchObject({ code: 'command_failed' });
  });

  test('a signature in two protected parts is joined', async () => {
    let lastPart = NO_BYTES;

    const { signature } = await readCard(createRsa2048Card(), {
      overrideResponse: ({ header }, { data }) => {
        if (header[1] === Instruction.getResponse) return createSuccess(lastPart);
        if (header[1] !== Instruction.internalAuthenticate) return undefined;
        lastPart = data.subarray(231);
        return { data: data.subarray(0, 231), status: Status.bytesAvailable + lastPart.length };
      },
    });

    expect(signature).toHaveLength(256);
  });

  test('a truncated signature is an error', async () => {
    const read = readCard(genuineCard, {
      overrideResponse: ({ header }, { data }) =>
        header[1] === Instruction.internalAuthenticate
          ? createSuccess(data.subarray(1))
          : undefined,
    });

    await expect(read).rejects.toMatchObject({ code: 'command_failed' });
  });
});
