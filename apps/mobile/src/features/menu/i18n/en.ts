export const en = {
  title: 'Menu',
  sections: {
    records: 'Records',
    lookups: 'Lookups',
    oversight: 'Inspection and reports',
    management: 'Management',
    goldTrade: 'Gold trade',
    account: 'Account',
    preferences: 'Preferences',
  },
  followDevice: 'Same as phone',
  language: 'Language',
  appearance: 'Appearance',
  light: 'Light',
  dark: 'Dark',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You will need to sign in again to use Miyar on this phone.',
    queueMessage_one:
      '{{count}} verification has not been sent yet. It stays on this phone and is sent when you sign in again.',
    queueMessage_other:
      '{{count}} verifications have not been sent yet. They stay on this phone and are sent when you sign in again.',
  },
};
