export const en = {
  quickAction: 'KMTS',
  title: 'KMTS lookup',
  disclosure: {
    title: 'KMTS disclosure',
    introduction:
      'KMTS is the State Mint’s Precious Metal Tracking System. Accept this once for your whole business before the first lookup.',
    transfer: {
      title: 'Only the label code is sent',
      text: 'The code goes to the registry through Miyar’s server. No photo or customer detail is sent.',
    },
    history: {
      title: 'Results are saved',
      text: 'Each result is stored with its time and user. Your colleagues can see the results.',
    },
    assay: {
      title: 'A result is not an assay',
      text: 'It shows what is registered for the label. It does not prove that the product in your hand is genuine.',
    },
    status: {
      title: 'Miyar is not an official app',
      text: 'Miyar is a commercial product. If a result differs from the official record, that record prevails.',
    },
    accept: 'I have read and accept',
  },
  start: {
    title: 'Check a bullion label',
    message: 'Scan the QR code on the card to see its registered weight, purity and refinery.',
  },
  scan: 'Scan label',
  scanAnother: 'Scan another label',
  scanInstruction: 'Hold the label’s QR code inside the frame.',
  typeCode: 'Type code',
  code: 'Label code',
  codeHint: 'Type it exactly as it is printed on the label.',
  lookUp: 'Look up',
  product: 'Product',
  purity: 'Purity',
  weight: 'Weight',
  refinery: 'Refinery',
  activation: 'Activation',
  queriedAt: 'Checked',
  active: 'Active',
  inactive: 'Not active',
  compareAdvice: 'Compare the weight and purity with the product.',
  inactiveAdvice: 'This label has not been activated. Ask the refinery before you buy.',
  notFoundAdvice: 'The registry has no label with this code. Check the code and try again.',
  notChecked: 'The label was not checked',
  officialSite: { title: 'Open the official site', hint: 'Copies the code and opens kmts.gov.tr' },
  history: {
    title: 'Lookup history',
    result: 'Saved result',
    emptyTitle: 'No lookups yet',
    emptyMessage: 'Labels that your business checks are listed here.',
    emptyAction: 'Check a label',
  },
  errors: {
    kmts_consent_required: 'Accept the KMTS disclosure first.',
    kmts_label_not_found: 'Label not found',
    kmts_unavailable:
      'KMTS is unavailable right now. This does not mean that the label is invalid.',
  },
};
