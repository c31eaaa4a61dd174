import NfcManager, { NfcError, NfcEvents, NfcTech } from 'react-native-nfc-manager';

import { NfcSessionError, type NfcErrorCode, type NfcSession } from '../nfc';
import { createTransport } from './nfcTransport';
import { security } from './security';

const ERROR_CODES: readonly [typeof NfcError.NfcErrorBase, NfcErrorCode][] = [
  [NfcError.UserCancel, 'cancelled'],
  [NfcError.Timeout, 'timeout'],
  [NfcError.RadioDisabled, 'nfc_disabled'],
  [NfcError.SecurityViolation, 'nfc_unavailable'],
  [NfcError.UnsupportedFeature, 'nfc_unavailable'],
];

function convertError(cause: unknown): unknown {
  const code = ERROR_CODES.find(([errorClass]) => cause instanceof errorClass)?.[1];
  return code ? new NfcSessionError(code, { cause }) : cause;
}

/** Calls on the sheet fail once the user or the system has closed it. */
function ignoreClosedSheet(): undefined {
  return undefined;
}

export function createIosSession(): NfcSession {
  let hasSheet = false;
  let closingError: unknown;

  function showMessage(message: string) {
    NfcManager.setAlertMessageIOS(message).catch(ignoreClosedSheet);
  }

  function pollForTag(message: string) {
    if (hasSheet) {
      showMessage(message);
      return NfcManager.restartTechnologyRequestIOS();
    }
    hasSheet = true;
    // The sheet makes the app inactive, which would blur the instructions behind it.
    void security.setHiddenInAppSwitcher(false);
    // Only this event tells why the sheet closed during a read. It has no error for Cancel.
    NfcManager.setEventListener(NfcEvents.SessionClosed, (error?: NfcError.NfcErrorBase) => {
      closingError = error ?? new NfcError.UserCancel();
    });
    return NfcManager.requestTechnology(NfcTech.IsoDep, { alertMessage: message });
  }

  return {
    async waitForCard(message) {
      await pollForTag(message).catch((error: unknown) => {
        throw convertError(closingError ?? error);
      });
      return createTransport(true);
    },
    showMessage,
    async close(errorMessage) {
      if (hasSheet) void security.setHiddenInAppSwitcher(true);
      NfcManager.setEventListener(NfcEvents.SessionClosed, null);
      if (errorMessage === undefined) await NfcManager.cancelTechnologyRequest();
      else await NfcManager.invalidateSessionWithErrorIOS(errorMessage).catch(ignoreClosedSheet);
    },
  };
}
