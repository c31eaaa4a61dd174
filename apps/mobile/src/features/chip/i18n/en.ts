export const en = {
  start: {
    message:
      'Read an ID card by its chip. Photograph an old ID card, a passport or a residence permit.',
    action: 'Read the chip',
  },
  access: {
    title: 'Unlock the chip',
    message: 'Three details on the card open it.',
    scan: 'Scan the back of the card',
    scanHint: 'Fills in all three',
    submit: 'Start reading',
    nationalIdEntered: 'This is the national ID. Enter the 9-character document number.',
    wrongLength: 'The document number has 9 characters, such as A12B34567.',
    unusualPattern: 'Usually only the 1st and 4th characters are letters. Check O and 0, I and 1.',
    scanFailed: 'The details could not be read. Scan again or type them.',
    otherDocument: 'This document is read by camera. Start with its front.',
  },
  antenna: { ios: 'the top of the phone’s back', android: 'the middle of the phone’s back' },
  prompts: {
    hold: { title: 'Hold the card close', message: 'Lay it flat against {{antenna}}.' },
    locateAntenna: {
      title: 'Looking for the card',
      message: 'It must touch {{antenna}}. Wait a few seconds.',
    },
    slideCard: {
      title: 'Try another position',
      message: 'Slide the card slowly up and down. Take off a thick or metal phone case.',
    },
    holdAgain: {
      title: 'The card moved',
      message: 'Hold it against the phone again. Reading continues where it stopped.',
    },
  },
  reading: {
    title: 'Keep the card still',
    message: 'Leave it on the back of the phone. If it slips, reading continues where it stopped.',
  },
  checking: { title: 'Checking the chip', message: 'You can take the card away now.' },
  phases: {
    access: 'Secure connection',
    identity: 'Identity details',
    portrait: 'Photo',
    check: 'Chip check',
  },
  phaseStates: { pending: 'waiting', active: 'in progress', paused: 'paused', done: 'done' },
  percent: '{{percent}}%',
  sheet: {
    access: 'Keep the card still\nConnecting',
    identity: 'Keep the card still\nIdentity details {{percent}}%',
    portrait: 'Keep the card still\nPhoto {{percent}}%',
    done: 'Card read',
  },
  failures: {
    access_denied: {
      title: 'The details do not match the card',
      message: 'The chip did not open. Check the document number, birth date and expiry date.',
    },
    connection_lost: {
      title: 'The card moved away',
      message: 'Put the card on a table and the phone on top of it. What was read so far is kept.',
    },
    different_card: {
      title: 'This is another card',
      message: 'Hold the card that you started with against the phone.',
    },
    nfc_disabled: {
      title: 'NFC is switched off',
      message: 'Switch on NFC in the phone’s settings, then come back and try again.',
    },
    nfc_unavailable: {
      title: 'NFC is not available',
      message: 'This phone does not let Miyar read chips. Use the camera instead.',
    },
    not_an_id_card: {
      title: 'This is not a Turkish ID card',
      message: 'Keep bank and transport cards away from the phone.',
    },
    timeout: {
      title: 'No card found',
      message: 'Take off the phone case and hold the card flat against its back.',
    },
    unreadable: {
      title: 'The chip could not be read',
      message: 'Take the card away, then hold it against the phone again.',
    },
  },
  actions: {
    retry: 'Try again',
    resume: 'Continue reading',
    checkDetails: 'Check the details',
    openSettings: 'Open NFC settings',
    useCamera: 'Photograph the card instead',
    useCameraHint: 'Without the chip check',
  },
  summary: {
    title: 'Card read',
    comparePortrait: 'Compare the photo with the customer.',
    readOnly: 'Details from the chip cannot be changed.',
    portrait: 'Photo on the chip',
    unchecked: {
      title: 'Not checked yet',
      message:
        'The chip is checked when the record reaches the server. The record then shows the result.',
    },
    noPortrait: {
      title: 'The chip has no photo to show',
      message: 'Cards of children under 15 have none.',
    },
  },
  continueAfterFailure: {
    action: 'Continue anyway',
    title: 'Continue with this card?',
    message:
      'The card may be forged. The record will show permanently that its chip failed the check.',
  },
  tags: {
    authentic: 'Chip verified',
    presence_unproven: 'Chip partly verified',
    unknown_issuer: 'Unknown issuer',
    failed: 'Chip check failed',
  },
  outcomes: {
    authentic: 'The chip is genuine',
    presence_unproven: 'The data is genuine, but a copy is not ruled out',
    unknown_issuer: 'The card’s issuer is not recognised',
    failed: 'The chip failed the check',
  },
  findings: {
    verified: 'The civil registry signed these details, and the chip is not a copy.',
    challenge_not_issued:
      'The chip’s answer could not be tied to this reading. The phone may have been offline for too long.',
    active_authentication_unsupported:
      'The civil registry signed these details, but this chip cannot prove that it is the original.',
    issuer_not_trusted:
      'The details are not signed by a known civil registry certificate. Ask for another document.',
    algorithm_unsupported:
      'The card is signed by a method that Miyar cannot check. Ask for another document.',
    chip_signature_invalid:
      'The details of a real card were copied to another chip. This card may be a clone.',
    data_altered: 'The details on the chip were changed after the card was issued.',
    signature_invalid: 'The digital signature on the chip is not valid.',
    certificate_invalid: 'The certificate that signed the card is not valid.',
    security_object_malformed: 'The digital signature on the chip is damaged or missing.',
  },
  errors: {
    chip_data_invalid: 'The chip holds no valid identity. Read the card again.',
    chip_fields_read_only: 'Details read from the chip cannot be changed.',
  },
};
