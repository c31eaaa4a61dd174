import type { Holder } from '@miyar/id-chip';
import { encodeElement, type FileName, FileTag } from '@miyar/id-chip/protocol';
import { bytesToNumberBE } from '@noble/curves/utils.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

import specimens from '../../../testdata/chip-cards.json';

export interface RsaPrivateKey {
  readonly modulus: bigint;
  readonly privateExponent: bigint;
}

/** The content of a chip. */
export interface Card {
  readonly holder: Holder;
  readonly files: Partial<Record<FileName | 'cardAccess' | 'atrInfo', Uint8Array>>;
  readonly privateKey?: RsaPrivateKey;
}

const privateKey: RsaPrivateKey = {
  modulus: bytesToNumberBE(base64.decode(specimens.chipKey.modulus)),
  privateExponent: bytesToNumberBE(base64.decode(specimens.chipKey.privateExponent)),
};

export function encodeCom(listedTags: number[]): Uint8Array {
  return encodeElement(
    FileTag.com,
    encodeElement(0x5f01, utf8ToBytes('0107')),
    encodeElement(0x5f36, utf8ToBytes('040000')),
    encodeElement(0x5c, Uint8Array.from(listedTags))
  );
}

function loadCard({ holder, files }: { holder: Holder; files: Record<string, string> }): Card {
  const listedTags = Object.entries(FileTag)
    .filter(([name]) => name.startsWith('dg') && name in files)
    .map(([, tag]) => tag);
  const entries = Object.entries(files).map(([name, file]) => [name, base64.decode(file)] as const);
  return {
    holder,
    files: { ...Object.fromEntries(entries), com: encodeCom(listedTags) },
    privateKey,
  };
}

export function replaceFiles(card: Card, files: Card['files']): Card {
  return { ...card, files: { ...card.files, ...files } };
}

export const genuineCard = loadCard(specimens.cards.adult);
export const expiredCard = loadCard(specimens.cards.expired);
export const childCard = loadCard(specimens.cards.child);

/** The genuine card with another name than the one that EF.SOD covers. */
export const tamperedCard = replaceFiles(genuineCard, {
  dg11: encodeElement(FileTag.dg11, encodeElement(0x5f0e, utf8ToBytes('YILMAZ<<NEŞE'))),
});

/** The genuine card's files on a chip with another private key. */
export const clonedCard: Card = {
  ...genuineCard,
  privateKey: { ...privateKey, privateExponent: privateKey.privateExponent + 2n },
};
