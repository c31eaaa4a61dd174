import { Linking, Platform } from 'react-native';
import NfcManager, { NfcTech } from 'react-native-nfc-manager';

import type { Nfc } from '../nfc';
import { createAndroidSession } from './nfcAndroid';
import { createIosSession } from './nfcIos';

export const nfc: Nfc = {
  // `start` rejects on a phone without NFC.
  isSupported: () =>
    NfcManager.start().then(
      () => NfcManager.isSupported(NfcTech.IsoDep),
      () => false
    ),
  openSettings: () =>
    Platform.OS === 'ios' ? Linking.openSettings() : NfcManager.goToNfcSetting(),
  createSession: () => (Platform.OS === 'ios' ? createIosSession() : createAndroidSession()),
};
