import type { ApduTransport } from '@miyar/id-chip';
import {
  encodeElement,
  encodeInteger,
  findValue,
  hashAccessValues,
  Instruction,
  MAX_SHORT_LENGTH,
  NO_BYTES,
  parseCardAccess,
  ProtectedTag,
  type RandomSource,
  type Response,
  SECURE_MESSAGING_CLASS,
  type SecureMessaging,
  Status,
} from '@miyar/id-chip/protocol';
import { concatBytes, randomBytes } from '@noble/hashes/utils.js';

import { type Handshake, respondToBac, respondToPace } from './accessControl';
import type { Card } from './cards';
import { FileSystem, type ServedBlock } from './fileSystem';
import {
  createFailure,
  createSuccess,
  decodeCommand,
  decodeResponseLength,
  type ReceivedCommand,
} from './messages';
import { signChallenge } from './signature';

export interface ChipOptions {
  readonly getRandomBytes?: RandomSource;
  /** Returns another response to a decrypted command, to imitate a chip that deviates. */
  readonly overrideResponse?: (
    command: ReceivedCommand,
    response: Response
  ) => Response | undefined;
  /** Whether an error status is sent without protection, which ends secure messaging. */
  readonly endsSessionOnError?: boolean;
}

export interface ConnectionOptions {
  readonly supportsExtendedLength?: boolean;
  /** The number of commands after which the card leaves the field. */
  readonly commandLimit?: number;
}

/** The contactless chip of an ID card. It answers real APDUs. */
export class SimulatedChip {
  commandCount = 0;
  private readonly fileSystem: FileSystem;
  private readonly getRandomBytes: RandomSource;
  private messaging: SecureMessaging | undefined;
  private handshake: Handshake | undefined;

  constructor(
    private readonly card: Card,
    private readonly options: ChipOptions = {}
  ) {
    this.fileSystem = new FileSystem(card.files);
    this.getRandomBytes = options.getRandomBytes ?? randomBytes;
  }

  get servedBlocks(): readonly ServedBlock[] {
    return this.fileSystem.servedBlocks;
  }

  /** Brings the card into a phone's field, which resets the chip. */
  connect({
    supportsExtendedLength = false,
    commandLimit = Infinity,
  }: ConnectionOptions = {}): ApduTransport {
    this.endSession();
    const lastCommandCount = this.commandCount + commandLimit;
    return {
      supportsExtendedLength,
      transceive: (bytes) => {
        const command = decodeCommand(bytes);
        const isTooLong = command.responseLength > MAX_SHORT_LENGTH && !supportsExtendedLength;
        if (isTooLong || this.commandCount >= lastCommandCount) {
          return Promise.reject(new Error('transceive fail'));
        }
        this.commandCount += 1;
        const { data, status } = this.respondToCommand(command);
        return Promise.resolve(concatBytes(data, encodeInteger(status, 2)));
      },
    };
  }

  private endSession(): void {
    this.messaging = undefined;
    this.fileSystem.selectMasterFile();
  }

  private respondToCommand(command: ReceivedCommand): Response {
    const isProtected = (command.header[0] & SECURE_MESSAGING_CLASS) !== 0;
    if (this.messaging && isProtected) {
      return this.respondToProtectedCommand(this.messaging, command);
    }
    if (!this.messaging && !isProtected) return this.executeCommand(command);
    this.endSession();
    return createFailure(
      isProtected ? Status.secureMessagingIncorrect : Status.secureMessagingMissing
    );
  }

  private respondToProtectedCommand(
    messaging: SecureMessaging,
    command: ReceivedCommand
  ): Response {
    const { header } = command;
    const { data, status } = this.executeCommand({
      header,
      data: messaging.unprotectMessage(command.data, header),
      responseLength: decodeResponseLength(
        findValue(command.data, ProtectedTag.responseLength) ?? NO_BYTES
      ),
    });
    const body = messaging.protectMessage(
      header[1],
      data,
      encodeElement(ProtectedTag.status, encodeInteger(status, 2))
    );
    const isTooLong = body.length > command.responseLength;
    const isError = data.length === 0 && status !== Status.success;
    if (isTooLong || (isError && this.options.endsSessionOnError)) {
      this.endSession();
      return createFailure(isTooLong ? Status.wrongLength : status);
    }
    return { data: body, status };
  }

  private executeCommand(command: ReceivedCommand): Response {
    const response = this.dispatchCommand(command);
    return this.options.overrideResponse?.(command, response) ?? response;
  }

  private dispatchCommand(command: ReceivedCommand): Response {
    const { holder, files, privateKey } = this.card;
    const unsupported = createFailure(Status.instructionNotSupported);
    switch (command.header[1]) {
      case Instruction.select:
        return this.fileSystem.selectFile(command, this.messaging !== undefined);
      case Instruction.readBinary:
      case Instruction.readBinaryWithOffsetObject:
        return this.fileSystem.readBinary(command);
      case Instruction.getChallenge:
        this.handshake = respondToBac(hashAccessValues(holder), this.getRandomBytes);
        return this.advanceHandshake(command);
      case Instruction.manageSecurityEnvironment: {
        const parameters = files.cardAccess && parseCardAccess(files.cardAccess).find(Boolean);
        this.handshake =
          parameters && respondToPace(parameters, hashAccessValues(holder), this.getRandomBytes);
        return this.advanceHandshake(command);
      }
      case Instruction.externalAuthenticate:
      case Instruction.generalAuthenticate:
        return this.advanceHandshake(command);
      case Instruction.internalAuthenticate:
        return privateKey
          ? createSuccess(signChallenge(privateKey, command.data, this.getRandomBytes))
          : unsupported;
      default:
        return unsupported;
    }
  }

  private advanceHandshake({ data }: ReceivedCommand): Response {
    if (!this.handshake) return createFailure(Status.conditionsNotSatisfied);
    const { value: step, done } = this.handshake.next(data);
    if (done) this.handshake = undefined;
    this.messaging = step.messaging;
    return step.response;
  }
}
