import { requestChipSignature } from './activeAuthentication';
import type { ApduTransport } from './apdu';
import type { RandomSource } from './bytes';
import { extractPortrait, parseListedTags } from './dataGroups';
import { ChipError, hasChipErrorCode } from './errors';
import { FileReader } from './fileReader';
import { type FileName, FileTag } from './files';
import { type Holder, parseHolder } from './holder';
import { type AccessValues, hashAccessValues } from './keys';
import { ChipSession } from './session';

export interface ReadOptions {
  readonly accessValues: AccessValues;
  /** Eight bytes for active authentication. */
  readonly challenge: Uint8Array;
  readonly shouldReadPortrait: boolean;
  readonly getRandomBytes: RandomSource;
}

export interface ReadProgress {
  readonly phase: 'access' | 'identity' | 'portrait';
  /** The completed part of the phase, from 0 to 1. */
  readonly fraction: number;
}

/** What a chip returned. Nothing in it is authenticated: the server checks `files` and `signature`. */
export interface ChipData {
  readonly holder: Holder;
  readonly portrait: Uint8Array | undefined;
  readonly files: Record<'sod' | 'dg1', Uint8Array> &
    Partial<Record<'dg2' | 'dg11' | 'dg12' | 'dg15', Uint8Array>>;
  readonly challenge: Uint8Array;
  readonly signature: Uint8Array | undefined;
}

type ProgressListener = (progress: ReadProgress) => void;

/** Reads one card. After a `connection_lost` error, the next `readCard` resumes at the byte offset. */
export class ChipReader {
  private readonly fileReader = new FileReader();
  private signature: Uint8Array | undefined;
  private wasAccessGranted = false;

  constructor(private readonly options: ReadOptions) {}

  async readCard(transport: ApduTransport, onProgress?: ProgressListener): Promise<ChipData> {
    const { challenge, shouldReadPortrait } = this.options;
    onProgress?.({ phase: 'access', fraction: 0 });
    const session = await this.openSession(transport);

    // The small files come first, because iOS ends a connection after about 20 seconds.
    onProgress?.({ phase: 'identity', fraction: 0 });
    const dg1 = await this.readRequiredFile(session, 'dg1');
    const com = await this.fileReader.readFile(session, 'com');
    const readListedFile = (name: FileName, onFileProgress?: (fraction: number) => void) =>
      !com || parseListedTags(com).includes(FileTag[name])
        ? this.fileReader.readFile(session, name, onFileProgress)
        : undefined;
    const dg11 = await readListedFile('dg11');
    const holder = parseHolder(dg1, dg11, new Date());
    const dg12 = await readListedFile('dg12');
    // EF.SOD, not the unsigned EF.COM, decides whether the server requires DG15.
    const dg15 = await this.fileReader.readFile(session, 'dg15');
    const sod = await this.readRequiredFile(session, 'sod', (fraction) =>
      onProgress?.({ phase: 'identity', fraction })
    );
    this.signature ??=
      dg15 &&
      (await requestChipSignature(session, dg15, challenge, transport.supportsExtendedLength));

    const dg2 = shouldReadPortrait
      ? await readListedFile('dg2', (fraction) => onProgress?.({ phase: 'portrait', fraction }))
      : undefined;
    return {
      holder,
      portrait: dg2 && extractPortrait(dg2),
      files: { sod, dg1, dg2, dg11, dg12, dg15 },
      challenge,
      signature: this.signature,
    };
  }

  private async openSession(transport: ApduTransport): Promise<ChipSession> {
    const { accessValues, getRandomBytes } = this.options;
    const credentials = { accessHash: hashAccessValues(accessValues), getRandomBytes };
    const session = await ChipSession.open(transport, credentials).catch((error: unknown) => {
      if (!this.wasAccessGranted || !hasChipErrorCode(error, 'access_denied')) throw error;
      throw new ChipError('different_card', 'access values of the interrupted read were rejected', {
        cause: error,
      });
    });
    this.wasAccessGranted = true;
    if (!(await this.fileReader.isSameCard(session))) {
      this.fileReader.discardFiles();
      this.signature = undefined;
    }
    return session;
  }

  private async readRequiredFile(
    session: ChipSession,
    name: FileName,
    onProgress?: (fraction: number) => void
  ): Promise<Uint8Array> {
    const file = await this.fileReader.readFile(session, name, onProgress);
    if (!file) {
      throw new ChipError('command_failed', `required file ${name} is absent or not readable`);
    }
    return file;
  }
}
