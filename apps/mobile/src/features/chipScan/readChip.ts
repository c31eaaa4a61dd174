import {
  ChipError,
  type ApduTransport,
  type ChipData,
  type ChipReader,
  type ReadProgress,
} from '@miyar/id-chip';
import { Platform } from 'react-native';

import { NfcSessionError, type NfcSession } from '@/device/nfc';
import { playHaptic } from '@/feedback';
import type { Translate } from '@/i18n';

import { classifyError } from './failures';

export type Prompt = 'hold' | 'locateAntenna' | 'slideCard' | 'holdAgain';

const ANTENNA_HINT_DELAY_MS = 5000;
const SLIDE_HINT_DELAY_MS = 13_000;
const DETECTION_TIMEOUT_MS = 30_000;
const MAX_RECONNECTION_COUNT = 3;

interface ReadOptions {
  readonly session: NfcSession;
  readonly reader: Pick<ChipReader, 'readCard'>;
  readonly signal: AbortSignal;
  readonly t: Translate;
  /** Called with undefined once a card is connected. */
  readonly onPrompt: (prompt: Prompt | undefined) => void;
  readonly onProgress: (progress: ReadProgress) => void;
}

export function formatPromptMessage(prompt: Prompt, t: Translate): string {
  const antenna = t(Platform.OS === 'ios' ? 'chip.antenna.ios' : 'chip.antenna.android');
  return t(`chip.prompts.${prompt}.message`, { antenna });
}

async function waitForCard(
  { session, signal, t, onPrompt }: ReadOptions,
  isReconnection: boolean
): Promise<ApduTransport> {
  const showHint = (prompt: Prompt) => {
    onPrompt(prompt);
    session.showMessage(formatPromptMessage(prompt, t));
  };
  const firstPrompt = isReconnection ? 'holdAgain' : 'hold';
  const timeoutError = isReconnection
    ? new ChipError('connection_lost', 'card did not return')
    : new NfcSessionError('timeout');
  const timers = [
    setTimeout(() => showHint('locateAntenna'), ANTENNA_HINT_DELAY_MS),
    setTimeout(() => showHint('slideCard'), SLIDE_HINT_DELAY_MS),
  ];
  onPrompt(firstPrompt);
  try {
    return await new Promise((resolve, reject) => {
      timers.push(setTimeout(() => reject(timeoutError), DETECTION_TIMEOUT_MS));
      signal.addEventListener('abort', () => reject(new NfcSessionError('cancelled')));
      session.waitForCard(formatPromptMessage(firstPrompt, t)).then(resolve, reject);
    });
  } finally {
    timers.forEach(clearTimeout);
  }
}

async function readWithReconnections(options: ReadOptions): Promise<ChipData> {
  const { session, reader, signal, t, onPrompt, onProgress } = options;
  const reportProgress = (progress: ReadProgress) => {
    onProgress(progress);
    const percent = Math.round(progress.fraction * 100);
    session.showMessage(t(`chip.sheet.${progress.phase}`, { percent }));
  };
  for (let reconnectionCount = 0; ; reconnectionCount++) {
    const transport = await waitForCard(options, reconnectionCount > 0);
    onPrompt(undefined);
    try {
      return await reader.readCard(transport, reportProgress);
    } catch (error) {
      const canReconnect = !signal.aborted && reconnectionCount < MAX_RECONNECTION_COUNT;
      if (!canReconnect || classifyError(error) !== 'connection_lost') throw error;
      playHaptic('warning');
    }
  }
}

/** Waits for a card and reads it, reconnecting when it moves. Closes the session once, on every path. */
export async function readChip(options: ReadOptions): Promise<ChipData> {
  const { session, signal, t } = options;
  let closing: Promise<void> | undefined;
  const closeSession = (errorMessage?: string) => (closing ??= session.close(errorMessage));
  signal.addEventListener('abort', () => void closeSession());
  try {
    const data = await readWithReconnections(options);
    session.showMessage(t('chip.sheet.done'));
    await closeSession();
    return data;
  } catch (error) {
    const failure = classifyError(error);
    await closeSession(failure === 'cancelled' ? undefined : t(`chip.failures.${failure}.title`));
    throw error;
  }
}
