export const en = {
  title: 'App lock',
  setting: { title: 'Lock Miyar', message: 'Opens with your face, fingerprint or phone passcode.' },
  rules: 'When it locks',
  resumeRule: { title: 'When you open the app', message: 'Also after a minute in the background.' },
  customerRule: {
    title: 'On leaving the signing step',
    message: 'A customer who holds the phone sees only their own form.',
  },
  appSwitcher: 'With or without the lock, screens are hidden in the list of recent apps.',
  noScreenLock:
    'This phone has no screen lock. Set a passcode in the phone’s settings, then try again.',
  turnedOff: 'App lock is off because this phone no longer has a screen lock.',
  prompt: 'Unlock Miyar',
  changePrompt: 'Change the app lock',
  unlock: 'Unlock',
  resume: {
    title: 'Miyar is locked',
    message: 'Unlock with your face, fingerprint or phone passcode.',
  },
  customer: { title: 'Thank you', message: 'Please hand the phone back to our staff.' },
};
