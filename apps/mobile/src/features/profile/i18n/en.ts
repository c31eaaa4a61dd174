export const en = {
  password: {
    title: 'Password',
    setExplanation: 'With a password you can sign in without waiting for an SMS.',
    changeExplanation: 'Changing your password signs you out on your other phones.',
    current: 'Current password',
    forgottenHint: 'Forgot it? Sign out, sign in by SMS and set a new one within 15 minutes.',
    new: 'New password',
    length: 'Use at least {{min}} characters.',
    saved: 'Password saved',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    privacy: 'Privacy',
    noticeDescription: 'The KVKK text for customers',
    encryption: {
      title: 'Encrypted storage',
      message:
        'Card images and signatures are stored encrypted. They never enter the phone’s gallery.',
    },
    account: {
      title: 'Your own data',
      message:
        'Your business keeps your name, number and phone model, with a log of what you do in Miyar.',
    },
  },
  errors: {
    password_wrong: 'Wrong password. Attempts left: {{attempts_left}}.',
    password_locked: 'Too many wrong passwords. Sign in by SMS, or try again in 15 minutes.',
  },
};
