import { equalBytes, numberToBytesBE } from '@noble/curves/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';

import {
  type Command,
  encodeResponseLength,
  MAX_EXTENDED_LENGTH,
  MAX_SHORT_LENGTH,
  type Response,
} from './apdu';
import { decodeInteger, NO_BYTES } from './bytes';
import { addPadding, MAC_LENGTH, removePadding, type SessionCipher } from './ciphers';
import { ChipError } from './errors';
import { encodeElement, findValue } from './tlv';

export const SECURE_MESSAGING_CLASS = 0x0c;

export const ProtectedTag = {
  oddInstructionCryptogram: 0x85,
  cryptogram: 0x87,
  mac: 0x8e,
  responseLength: 0x97,
  status: 0x99,
} as const;

const PADDING_INDICATOR = Uint8Array.of(1);
const MAC_OBJECT_LENGTH = 2 + MAC_LENGTH;
const STATUS_OBJECT_LENGTH = 4;
const MAX_CRYPTOGRAM_HEADER_LENGTH = 5;

export function endsWithMac(body: Uint8Array): boolean {
  const offset = body.length - MAC_OBJECT_LENGTH;
  return body[offset] === ProtectedTag.mac && body[offset + 1] === MAC_LENGTH;
}

/** One end of a secure messaging session (ICAO 9303 part 11, 9.8). */
export class SecureMessaging {
  constructor(
    private readonly cipher: SessionCipher,
    private sendSequenceCounter: bigint
  ) {}

  /** Returns how many plaintext bytes a protected response of `responseLength` bytes holds. */
  computeCapacity(responseLength: number): number {
    const available =
      responseLength - MAX_CRYPTOGRAM_HEADER_LENGTH - STATUS_OBJECT_LENGTH - MAC_OBJECT_LENGTH;
    return available - (available % this.cipher.blockSize) - 1;
  }

  protectCommand({ header: [cla, instruction, p1, p2], data, responseLength }: Command): Command {
    const header = [cla | SECURE_MESSAGING_CLASS, instruction, p1, p2] as const;
    const lengthObject =
      responseLength === undefined
        ? NO_BYTES
        : encodeElement(ProtectedTag.responseLength, encodeResponseLength(responseLength));
    return {
      header,
      data: this.protectMessage(instruction, data ?? NO_BYTES, lengthObject, header),
      responseLength:
        (responseLength ?? 0) > MAX_SHORT_LENGTH ? MAX_EXTENDED_LENGTH : MAX_SHORT_LENGTH,
    };
  }

  unprotectResponse(response: Response): Response {
    const data = this.unprotectMessage(response.data);
    const status = findValue(response.data, ProtectedTag.status);
    return { data, status: status ? decodeInteger(status) : response.status };
  }

  /** Returns the cryptogram of `data`, then `plainObject`, then the MAC. Only a command has a header. */
  protectMessage(
    instruction: number,
    data: Uint8Array,
    plainObject: Uint8Array,
    header?: Command['header']
  ): Uint8Array {
    const counter = this.incrementCounter();
    const objects = concatBytes(this.encryptData(instruction, data, counter), plainObject);
    return concatBytes(
      objects,
      encodeElement(ProtectedTag.mac, this.computeMac(counter, objects, header))
    );
  }

  /** Verifies the MAC of a message and returns its decrypted data. */
  unprotectMessage(body: Uint8Array, header?: Command['header']): Uint8Array {
    const counter = this.incrementCounter();
    const objects = body.subarray(0, -MAC_OBJECT_LENGTH);
    if (
      !endsWithMac(body) ||
      !equalBytes(body.subarray(-MAC_LENGTH), this.computeMac(counter, objects, header))
    ) {
      throw new ChipError('command_failed', 'secure messaging MAC is missing or wrong');
    }
    const cryptogram =
      findValue(objects, ProtectedTag.cryptogram)?.subarray(PADDING_INDICATOR.length) ??
      findValue(objects, ProtectedTag.oddInstructionCryptogram);
    if (cryptogram === undefined) return NO_BYTES;
    if (cryptogram.length % this.cipher.blockSize !== 0) {
      throw new ChipError(
        'malformed_data',
        `cryptogram of ${cryptogram.length} bytes has a partial block`
      );
    }
    return removePadding(this.cipher.decryptBlocks(cryptogram, counter));
  }

  private encryptData(instruction: number, data: Uint8Array, counter: Uint8Array): Uint8Array {
    if (data.length === 0) return NO_BYTES;
    const cryptogram = this.cipher.encryptBlocks(addPadding(data, this.cipher.blockSize), counter);
    return instruction % 2 === 1
      ? encodeElement(ProtectedTag.oddInstructionCryptogram, cryptogram)
      : encodeElement(ProtectedTag.cryptogram, PADDING_INDICATOR, cryptogram);
  }

  private computeMac(
    counter: Uint8Array,
    objects: Uint8Array,
    header?: Command['header']
  ): Uint8Array {
    const { blockSize } = this.cipher;
    const paddedHeader = header ? addPadding(Uint8Array.from(header), blockSize) : NO_BYTES;
    return this.cipher.computeMac(
      addPadding(concatBytes(counter, paddedHeader, objects), blockSize)
    );
  }

  private incrementCounter(): Uint8Array {
    this.sendSequenceCounter = BigInt.asUintN(
      this.cipher.blockSize * 8,
      this.sendSequenceCounter + 1n
    );
    return numberToBytesBE(this.sendSequenceCounter, this.cipher.blockSize);
  }
}
