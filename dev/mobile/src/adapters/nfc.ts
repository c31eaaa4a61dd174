import {
  childCard,
  clonedCard,
  createFailure,
  expiredCard,
  genuineCard,
  SimulatedChip,
  tamperedCard,
  type Card,
} from '@miyar/dev-chip';
import { Status } from '@miyar/id-chip/protocol';

import { NfcSessionError, type Nfc, type NfcSession } from '@/device/nfc';

import { createDevSetting } from '../devSetting';

export const chipSetting = createDevSetting('chip', 'ID chip', [
  'genuine',
  'expired',
  'tag lost',
  'tampered data',
  'cloned',
  'no portrait',
  'slow',
  'bank card',
  'no card',
  'NFC off',
  'no NFC',
]);

type Scenario = (typeof chipSetting.values)[number];

const cards: Partial<Record<Scenario, Card>> = {
  expired: expiredCard,
  'tampered data': tamperedCard,
  cloned: clonedCard,
  'no portrait': childCard,
};

const DETECTION_DELAY_MS = 1200;
const COMMAND_DELAY_MS = 15;
const SLOW_COMMAND_DELAY_MS = 200;
/** Ends a connection in the middle of the portrait. */
const TAG_LOSS_COMMAND_COUNT = 42;

function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function createChip(scenario: Scenario): SimulatedChip {
  const overrideResponse = () =>
    scenario === 'bank card' ? createFailure(Status.fileNotFound) : undefined;
  return new SimulatedChip(cards[scenario] ?? genuineCard, { overrideResponse });
}

function createSession(): NfcSession {
  let isClosed = false;
  const isCardAbsent = () => chipSetting.getValue() === 'no card';
  return {
    async waitForCard() {
      if (chipSetting.getValue() === 'NFC off') throw new NfcSessionError('nfc_disabled');
      do await waitForDuration(DETECTION_DELAY_MS);
      while (isCardAbsent() && !isClosed);

      const scenario = chipSetting.getValue();
      const commandLimit = scenario === 'tag lost' ? TAG_LOSS_COMMAND_COUNT : Infinity;
      const connection = createChip(scenario).connect({ commandLimit });
      return {
        ...connection,
        async transceive(command) {
          await waitForDuration(scenario === 'slow' ? SLOW_COMMAND_DELAY_MS : COMMAND_DELAY_MS);
          if (isClosed || isCardAbsent()) throw new Error('transceive fail');
          return connection.transceive(command);
        },
      };
    },
    showMessage: () => undefined,
    close() {
      isClosed = true;
      return Promise.resolve();
    },
  };
}

/** A radio whose field holds the simulated chip of the selected scenario. */
export const nfc: Nfc = {
  isSupported: () => Promise.resolve(chipSetting.getValue() !== 'no NFC'),
  openSettings() {
    chipSetting.setValue('genuine');
    return Promise.resolve();
  },
  createSession,
};
