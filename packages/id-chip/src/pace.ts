import { equalBytes } from '@noble/curves/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { type Channel, Instruction, MAX_SHORT_LENGTH, requireSuccess, sendCommand } from './apdu';
import { requireAccess } from './bac';
import { encodeInteger, NO_BYTES, type RandomSource } from './bytes';
import { ChipError } from './errors';
import {
  computePaceToken,
  copyGenerator,
  createNonceCipher,
  derivePaceCipher,
  generatePrivateKey,
  mapGenerator,
  type PaceParameters,
  PaceTag,
  parseCardAccess,
  type Point,
} from './paceParameters';
import { SecureMessaging } from './secureMessaging';
import { encodeElement, findValue } from './tlv';

const COMMAND_CHAINING_CLASS = 0x10;
const MRZ_PASSWORD = Uint8Array.of(1);
const TemplateTag = { protocol: 0x80, password: 0x83, curve: 0x84 } as const;

async function selectProtocol(
  channel: Channel,
  parameters: PaceParameters,
  isCurveAmbiguous: boolean
): Promise<void> {
  const data = concatBytes(
    encodeElement(TemplateTag.protocol, parameters.protocolOid),
    encodeElement(TemplateTag.password, MRZ_PASSWORD),
    isCurveAmbiguous
      ? encodeElement(TemplateTag.curve, encodeInteger(parameters.curveId))
      : NO_BYTES
  );
  const header = [0, Instruction.manageSecurityEnvironment, 0xc1, 0xa4] as const;
  requireSuccess('MSE:Set AT', await sendCommand(channel, { header, data }));
}

/** Sends one GENERAL AUTHENTICATE step and returns the value of `responseTag`. */
async function exchangeValue(
  channel: Channel,
  request: Uint8Array,
  responseTag: number
): Promise<Uint8Array> {
  const isLastStep = responseTag === PaceTag.chipToken;
  const response = await sendCommand(channel, {
    header: [isLastStep ? 0 : COMMAND_CHAINING_CLASS, Instruction.generalAuthenticate, 0, 0],
    data: encodeElement(PaceTag.container, request),
    responseLength: MAX_SHORT_LENGTH,
  });
  const requireData = isLastStep ? requireAccess : requireSuccess;
  const value = findValue(
    requireData('GENERAL AUTHENTICATE', response),
    PaceTag.container,
    responseTag
  );
  if (!value) {
    throw new ChipError('malformed_data', `PACE response lacks tag ${responseTag.toString(16)}`);
  }
  return value;
}

/** PACE with generic mapping (ICAO 9303 part 11, 4.4). The master file must be selected. */
export async function performPace(
  channel: Channel,
  cardAccess: Uint8Array,
  accessHash: Uint8Array,
  getRandomBytes: RandomSource
): Promise<SecureMessaging> {
  const offers = parseCardAccess(cardAccess);
  const parameters = offers.find((offer) => offer !== undefined);
  if (!parameters) {
    throw new ChipError('command_failed', 'EF.CardAccess offers no supported PACE variant');
  }

  const agreeOnKey = async (generator: Point, terminalTag: number, chipTag: number) => {
    const privateKey = generatePrivateKey(parameters, getRandomBytes);
    const terminalKey = generator.multiply(privateKey);
    const request = encodeElement(terminalTag, terminalKey.toBytes(false));
    // fromBytes rejects a point that is not on the curve.
    const chipKey = parameters.curve.fromBytes(await exchangeValue(channel, request, chipTag));
    if (chipKey.equals(terminalKey)) {
      throw new ChipError('command_failed', 'chip repeated the public key of the terminal');
    }
    return { terminalKey, chipKey, sharedPoint: chipKey.multiply(privateKey) };
  };

  await selectProtocol(channel, parameters, offers.length > 1);
  const encryptedNonce = await exchangeValue(channel, NO_BYTES, PaceTag.encryptedNonce);
  const nonce = createNonceCipher(parameters, accessHash).decrypt(encryptedNonce);
  const mapping = await agreeOnKey(
    copyGenerator(parameters),
    PaceTag.terminalMappingKey,
    PaceTag.chipMappingKey
  );
  const generator = mapGenerator(parameters, nonce, mapping.sharedPoint);
  const agreement = await agreeOnKey(
    generator,
    PaceTag.terminalEphemeralKey,
    PaceTag.chipEphemeralKey
  );

  const cipher = derivePaceCipher(parameters, agreement.sharedPoint);
  const terminalToken = encodeElement(
    PaceTag.terminalToken,
    computePaceToken(parameters, cipher, agreement.chipKey)
  );
  const chipToken = await exchangeValue(channel, terminalToken, PaceTag.chipToken);
  if (!equalBytes(chipToken, computePaceToken(parameters, cipher, agreement.terminalKey))) {
    throw new ChipError('command_failed', 'PACE token of the chip is wrong');
  }
  return new SecureMessaging(cipher, 0n);
}
