export const en = {
  privacyNotice: 'Privacy notice',
  thirdPartyName: 'Name of the person or company you act for',
  signatureBox: 'Signature box',
  version: 'Form version {{version}}',
};
