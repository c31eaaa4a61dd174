import {
  AES_BLOCK_SIZE,
  BAC_NONCE_LENGTH,
  computePaceToken,
  copyGenerator,
  createNonceCipher,
  decryptBacMessage,
  deriveBacSession,
  derivePaceCipher,
  encodeElement,
  encryptBacMessage,
  findValue,
  generatePrivateKey,
  mapGenerator,
  NO_BYTES,
  type PaceParameters,
  PaceTag,
  type RandomSource,
  type Response,
  SecureMessaging,
  Status,
  TRIPLE_DES_KEY_LENGTH,
} from '@miyar/id-chip/protocol';
import { equalBytes } from '@noble/curves/utils.js';

import { createFailure, createSuccess } from './messages';

/** `messaging` is set once the terminal is authenticated. */
interface Step {
  readonly response: Response;
  readonly messaging?: SecureMessaging;
}

/** The chip's side of a protocol: each `yield` sends a response and receives the next command's data. */
export type Handshake = Generator<Step, Step, Uint8Array>;

/** Starts with the response to GET CHALLENGE. */
export function* respondToBac(accessHash: Uint8Array, getRandomBytes: RandomSource): Handshake {
  const nonce = getRandomBytes(BAC_NONCE_LENGTH);
  const terminalMessage = decryptBacMessage(
    accessHash,
    yield { response: createSuccess(nonce) },
    nonce
  );
  if (!terminalMessage) return { response: createFailure(Status.conditionsNotSatisfied) };
  const chipMessage = {
    senderNonce: nonce,
    receiverNonce: terminalMessage.senderNonce,
    keyMaterial: getRandomBytes(TRIPLE_DES_KEY_LENGTH),
  };
  return {
    response: createSuccess(encryptBacMessage(accessHash, chipMessage)),
    messaging: deriveBacSession(chipMessage, terminalMessage),
  };
}

function createPaceStep(tag: number, value: Uint8Array): Step {
  return { response: createSuccess(encodeElement(PaceTag.container, encodeElement(tag, value))) };
}

function extractPaceValue(commandData: Uint8Array, tag: number): Uint8Array {
  return findValue(commandData, PaceTag.container, tag) ?? NO_BYTES;
}

/** Starts with the response to MSE:Set AT. */
export function* respondToPace(
  parameters: PaceParameters,
  accessHash: Uint8Array,
  getRandomBytes: RandomSource
): Handshake {
  yield { response: createSuccess() };

  const nonce = getRandomBytes(AES_BLOCK_SIZE);
  const mappingData = yield createPaceStep(
    PaceTag.encryptedNonce,
    createNonceCipher(parameters, accessHash).encrypt(nonce)
  );

  const terminalMappingKey = parameters.curve.fromBytes(
    extractPaceValue(mappingData, PaceTag.terminalMappingKey)
  );
  const mappingPrivateKey = generatePrivateKey(parameters, getRandomBytes);
  const chipMappingKey = copyGenerator(parameters).multiply(mappingPrivateKey);
  const agreementData = yield createPaceStep(PaceTag.chipMappingKey, chipMappingKey.toBytes(false));

  const terminalKey = parameters.curve.fromBytes(
    extractPaceValue(agreementData, PaceTag.terminalEphemeralKey)
  );
  const privateKey = generatePrivateKey(parameters, getRandomBytes);
  const chipKey = mapGenerator(
    parameters,
    nonce,
    terminalMappingKey.multiply(mappingPrivateKey)
  ).multiply(privateKey);
  const tokenData = yield createPaceStep(PaceTag.chipEphemeralKey, chipKey.toBytes(false));

  const cipher = derivePaceCipher(parameters, terminalKey.multiply(privateKey));
  if (
    !equalBytes(
      extractPaceValue(tokenData, PaceTag.terminalToken),
      computePaceToken(parameters, cipher, chipKey)
    )
  ) {
    return { response: createFailure(Status.authenticationFailed) };
  }
  return {
    ...createPaceStep(PaceTag.chipToken, computePaceToken(parameters, cipher, terminalKey)),
    messaging: new SecureMessaging(cipher, 0n),
  };
}
