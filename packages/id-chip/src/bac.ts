import { bytesToNumberBE, equalBytes } from '@noble/curves/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';

import {
  type Channel,
  Instruction,
  requireSuccess,
  type Response,
  sendCommand,
  Status,
} from './apdu';
import type { RandomSource } from './bytes';
import { addPadding, createTripleDesCipher, MAC_LENGTH, TRIPLE_DES_KEY_LENGTH } from './ciphers';
import { ChipError } from './errors';
import { SecureMessaging } from './secureMessaging';

export const BAC_NONCE_LENGTH = 8;

const CRYPTOGRAM_LENGTH = 2 * BAC_NONCE_LENGTH + TRIPLE_DES_KEY_LENGTH;

/** What each end sends in the mutual authentication of Basic Access Control. */
export interface BacMessage {
  readonly senderNonce: Uint8Array;
  readonly receiverNonce: Uint8Array;
  readonly keyMaterial: Uint8Array;
}

function createAccessCipher(accessHash: Uint8Array) {
  return createTripleDesCipher(accessHash.subarray(0, TRIPLE_DES_KEY_LENGTH));
}

export function encryptBacMessage(accessHash: Uint8Array, message: BacMessage): Uint8Array {
  const cipher = createAccessCipher(accessHash);
  const cryptogram = cipher.encryptBlocks(
    concatBytes(message.senderNonce, message.receiverNonce, message.keyMaterial)
  );
  return concatBytes(cryptogram, cipher.computeMac(addPadding(cryptogram, cipher.blockSize)));
}

/** Returns undefined unless the MAC is right and the message repeats `receiverNonce`. */
export function decryptBacMessage(
  accessHash: Uint8Array,
  encoded: Uint8Array,
  receiverNonce: Uint8Array
): BacMessage | undefined {
  const cipher = createAccessCipher(accessHash);
  const cryptogram = encoded.subarray(0, CRYPTOGRAM_LENGTH);
  const expectedMac = cipher.computeMac(addPadding(cryptogram, cipher.blockSize));
  if (!equalBytes(encoded.subarray(CRYPTOGRAM_LENGTH), expectedMac)) return undefined;
  const plaintext = cipher.decryptBlocks(cryptogram);
  if (!equalBytes(plaintext.subarray(BAC_NONCE_LENGTH, 2 * BAC_NONCE_LENGTH), receiverNonce)) {
    return undefined;
  }
  return {
    senderNonce: plaintext.subarray(0, BAC_NONCE_LENGTH),
    receiverNonce,
    keyMaterial: plaintext.subarray(2 * BAC_NONCE_LENGTH),
  };
}

export function deriveBacSession(chip: BacMessage, terminal: BacMessage): SecureMessaging {
  const secret = chip.keyMaterial.map((byte, index) => byte ^ (terminal.keyMaterial[index] ?? 0));
  const counter = concatBytes(chip.senderNonce.subarray(-4), terminal.senderNonce.subarray(-4));
  return new SecureMessaging(createTripleDesCipher(secret), bytesToNumberBE(counter));
}

/** Besides 63xx, chips report a wrong key with these statuses; Turkish cards use 6985. */
const WRONG_KEY_STATUSES: readonly number[] = [
  Status.securityStatusNotSatisfied,
  Status.conditionsNotSatisfied,
  Status.incorrectData,
];

/** Returns the data of the response to the last command of BAC or PACE. */
export function requireAccess(commandName: string, response: Response): Uint8Array {
  const { status } = response;
  if ((status & 0xff00) === Status.authenticationFailed || WRONG_KEY_STATUSES.includes(status)) {
    throw new ChipError('access_denied', `${commandName} returned status ${status.toString(16)}`);
  }
  return requireSuccess(commandName, response);
}

/** Basic Access Control (ICAO 9303 part 11, 4.3). The application must be selected. */
export async function performBac(
  channel: Channel,
  accessHash: Uint8Array,
  getRandomBytes: RandomSource
): Promise<SecureMessaging> {
  const chipNonce = requireSuccess(
    'GET CHALLENGE',
    await sendCommand(channel, {
      header: [0, Instruction.getChallenge, 0, 0],
      responseLength: BAC_NONCE_LENGTH,
    })
  );
  if (chipNonce.length !== BAC_NONCE_LENGTH) {
    throw new ChipError('malformed_data', `GET CHALLENGE returned ${chipNonce.length} bytes`);
  }
  const terminalMessage = {
    senderNonce: getRandomBytes(BAC_NONCE_LENGTH),
    receiverNonce: chipNonce,
    keyMaterial: getRandomBytes(TRIPLE_DES_KEY_LENGTH),
  };
  const response = await sendCommand(channel, {
    header: [0, Instruction.externalAuthenticate, 0, 0],
    data: encryptBacMessage(accessHash, terminalMessage),
    responseLength: CRYPTOGRAM_LENGTH + MAC_LENGTH,
  });
  const encoded = requireAccess('EXTERNAL AUTHENTICATE', response);
  const chipMessage = decryptBacMessage(accessHash, encoded, terminalMessage.senderNonce);
  if (!chipMessage) throw new ChipError('command_failed', 'BAC response has a wrong MAC or nonce');
  return deriveBacSession(chipMessage, terminalMessage);
}
