/** `no_screen_lock` means that the phone has neither a passcode nor biometrics. */
export type AuthenticationResult = 'accepted' | 'rejected' | 'no_screen_lock';

export interface DeviceSecurity {
  /** Asks for biometrics, with the phone's passcode as the fallback. */
  readonly authenticateUser: (promptMessage: string) => Promise<AuthenticationResult>;
  readonly setHiddenInAppSwitcher: (isHidden: boolean) => Promise<void>;
}
