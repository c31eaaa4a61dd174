import {
  type ApduTransport,
  type Channel,
  collectResponseParts,
  type Command,
  createTransportChannel,
  MAX_SHORT_LENGTH,
  type Response,
  sendCommand,
  Status,
} from './apdu';
import { performBac } from './bac';
import type { RandomSource } from './bytes';
import { readCapabilities } from './capabilities';
import { createSelectFileCommand, SELECT_APPLICATION, SELECT_MASTER_FILE } from './commands';
import { ChipError, hasChipErrorCode } from './errors';
import { performPace } from './pace';
import { endsWithMac, type SecureMessaging } from './secureMessaging';

export interface Credentials {
  readonly accessHash: Uint8Array;
  readonly getRandomBytes: RandomSource;
}

function requireApplication({ status }: Response): void {
  if (status !== Status.success) {
    throw new ChipError(
      'not_an_id_card',
      `SELECT of the application returned status ${status.toString(16)}`
    );
  }
}

async function exchangeProtected(
  channel: Channel,
  messaging: SecureMessaging,
  command: Command
): Promise<Response> {
  // After a complete protected response, 61xx asks for a protected GET RESPONSE instead.
  return collectResponseParts(
    channel,
    await channel(messaging.protectCommand(command)),
    endsWithMac
  );
}

async function authenticateWithBac(
  channel: Channel,
  { accessHash, getRandomBytes }: Credentials
): Promise<SecureMessaging> {
  requireApplication(await sendCommand(channel, SELECT_APPLICATION));
  return performBac(channel, accessHash, getRandomBytes);
}

async function authenticateWithPace(
  channel: Channel,
  cardAccess: Uint8Array,
  { accessHash, getRandomBytes }: Credentials
): Promise<SecureMessaging> {
  const messaging = await performPace(channel, cardAccess, accessHash, getRandomBytes);
  requireApplication(
    messaging.unprotectResponse(await exchangeProtected(channel, messaging, SELECT_APPLICATION))
  );
  return messaging;
}

/** Opens the application with PACE if the chip offers it, and otherwise or after that with BAC. */
async function authenticateToChip(
  channel: Channel,
  cardAccess: Uint8Array,
  credentials: Credentials
): Promise<SecureMessaging> {
  if (cardAccess.length === 0) return authenticateWithBac(channel, credentials);
  try {
    return await authenticateWithPace(channel, cardAccess, credentials);
  } catch (paceError) {
    if (hasChipErrorCode(paceError, 'connection_lost')) throw paceError;
    return authenticateWithBac(channel, credentials).catch((bacError: unknown) => {
      // A chip without BAC fails here for another reason than the wrong access values.
      throw hasChipErrorCode(paceError, 'access_denied') ? paceError : bacError;
    });
  }
}

/** Sent without protection, these statuses mean that the chip lost the session before the command. */
const SESSION_LOST_STATUSES: readonly number[] = [
  Status.securityStatusNotSatisfied,
  Status.secureMessagingMissing,
  Status.secureMessagingIncorrect,
];

/**
 * An authenticated connection. A chip that reports an error without protection has ended secure
 * messaging, so the session authenticates again before the next command.
 */
export class ChipSession {
  private hasEnded = false;
  private selectedFileId: number | undefined;

  private constructor(
    private readonly channel: Channel,
    private messaging: SecureMessaging,
    private readonly authenticate: () => Promise<SecureMessaging>,
    /** The longest response that both the chip and the phone support. */
    readonly maxResponseLength: number
  ) {}

  static async open(transport: ApduTransport, credentials: Credentials): Promise<ChipSession> {
    const channel = createTransportChannel(transport);
    const { cardAccess, maxResponseLength } = await readCapabilities(channel);
    const authenticate = () => authenticateToChip(channel, cardAccess, credentials);
    const responseLimit = transport.supportsExtendedLength ? maxResponseLength : MAX_SHORT_LENGTH;
    return new ChipSession(channel, await authenticate(), authenticate, responseLimit);
  }

  computeCapacity(responseLength: number): number {
    return this.messaging.computeCapacity(responseLength);
  }

  /** Sends a protected command, after selecting `fileId`. A failed selection gives its own status. */
  async sendCommand(command: Command, fileId?: number): Promise<Response> {
    const channel: Channel = (nextCommand) => this.sendToFile(nextCommand, fileId);
    const response = await sendCommand(channel, command);
    const wasSessionLost = this.hasEnded && SESSION_LOST_STATUSES.includes(response.status);
    return wasSessionLost ? sendCommand(channel, command) : response;
  }

  private async sendToFile(command: Command, fileId: number | undefined): Promise<Response> {
    if (this.hasEnded) await this.restartSession();
    if (fileId !== undefined && fileId !== this.selectedFileId) {
      const selection = await this.sendProtected(createSelectFileCommand(fileId));
      if (selection.status !== Status.success) return selection;
      this.selectedFileId = fileId;
    }
    return this.sendProtected(command);
  }

  private async restartSession(): Promise<void> {
    await sendCommand(this.channel, SELECT_MASTER_FILE);
    this.messaging = await this.authenticate();
    this.hasEnded = false;
    this.selectedFileId = undefined;
  }

  private async sendProtected(command: Command): Promise<Response> {
    const response = await exchangeProtected(this.channel, this.messaging, command);
    this.hasEnded = response.data.length === 0 && response.status !== Status.success;
    return this.hasEnded ? response : this.messaging.unprotectResponse(response);
  }
}
