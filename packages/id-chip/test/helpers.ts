import {
  type Card,
  type ChipOptions,
  type ConnectionOptions,
  genuineCard,
  replaceFiles,
  SimulatedChip,
} from '@miyar/dev-chip';
import { bytesToHex, hexToBytes, randomBytes } from '@noble/hashes/utils.js';

import type { ApduTransport } from '../src/apdu';
import { encodeInteger, type RandomSource } from '../src/bytes';
import { FileTag } from '../src/files';
import { ChipReader, type ReadOptions } from '../src/reader';
import { encodeElement } from '../src/tlv';

export const PORTRAIT_LENGTH = 20 * 1024;
/** Card capabilities that declare extended length. */
export const EXTENDED_ATR_INFO = hexToBytes('47030000E0');

export function formatHex(bytes: Uint8Array): string {
  return bytesToHex(bytes).toUpperCase();
}

export function getFile(name: keyof Card['files']): Uint8Array {
  const file = genuineCard.files[name];
  if (!file) throw new Error(`genuineCard has no file ${name}`);
  return file;
}

export function encodePortraitGroup(image: Uint8Array, featurePointCount = 0): Uint8Array {
  const header = new Uint8Array(46 + 8 * featurePointCount);
  header.set(encodeInteger(featurePointCount, 2), 18);
  return encodeElement(
    FileTag.dg2,
    encodeElement(0x7f61, encodeElement(0x7f60, encodeElement(0x5f2e, header, image)))
  );
}

export function createCardWithPortrait(imageLength: number, otherFiles: Card['files'] = {}): Card {
  const image = Uint8Array.from({ length: imageLength }, (_, index) => index % 251);
  return replaceFiles(genuineCard, { dg2: encodePortraitGroup(image), ...otherFiles });
}

/** Each offer is the last two bytes of an id-PACE identifier, in hexadecimal, and a parameter ID. */
export function encodeCardAccess(...offers: [oidSuffix: string, curveId: number][]): Uint8Array {
  const securityInfos = offers.map(([oidSuffix, curveId]) =>
    encodeElement(
      0x30,
      encodeElement(0x06, hexToBytes(`04007F0007020204${oidSuffix}`)),
      encodeElement(0x02, encodeInteger(2)),
      encodeElement(0x02, encodeInteger(curveId))
    )
  );
  return encodeElement(0x31, ...securityInfos);
}

export function createReader(options: Partial<ReadOptions> = {}): ChipReader {
  return new ChipReader({
    accessValues: genuineCard.holder,
    challenge: hexToBytes('F173589974BF40C6'),
    shouldReadPortrait: true,
    getRandomBytes: randomBytes,
    ...options,
  });
}

export async function readCard(card: Card, options: ChipOptions & ConnectionOptions = {}) {
  const chip = new SimulatedChip(card, options);
  const data = await createReader({ accessValues: card.holder }).readCard(chip.connect(options));
  return { ...data, chip };
}

export function countBlocks(chip: SimulatedChip, fileName: keyof Card['files']): number {
  return chip.servedBlocks.filter((block) => block.fileName === fileName).length;
}

/** Counts the blocks that overlap an earlier block of the same file. */
export function countRepeatedBlocks({ servedBlocks }: SimulatedChip): number {
  return servedBlocks.filter((block, index) =>
    servedBlocks
      .slice(0, index)
      .some(
        ({ fileName, offset, length }) =>
          fileName === block.fileName && block.offset < offset + length
      )
  ).length;
}

/** Returns the given values in order. */
export function createFixedRandomSource(...hexValues: string[]): RandomSource {
  return () => hexToBytes(hexValues.shift() ?? '');
}

/** Answers with the given responses in order, and records the commands. */
export function createScriptedTransport(responses: string[]) {
  const commands: string[] = [];
  const transport: ApduTransport = {
    supportsExtendedLength: false,
    transceive: (command) => {
      const response = responses[commands.length] ?? '';
      commands.push(formatHex(command));
      return Promise.resolve(hexToBytes(response));
    },
  };
  return { transport, commands };
}

/** Passes each raw response through `editResponse`. */
export function interceptResponses(
  transport: ApduTransport,
  editResponse: (response: Uint8Array, commandIndex: number) => Uint8Array
): ApduTransport {
  let commandIndex = 0;
  return {
    ...transport,
    transceive: async (command) =>
      editResponse(await transport.transceive(command), commandIndex++),
  };
}
