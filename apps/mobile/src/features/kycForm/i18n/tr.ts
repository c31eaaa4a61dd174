import type { en } from './en';

export const tr: typeof en = {
  privacyNotice: 'Aydınlatma metni',
  thirdPartyName: 'Hesabına işlem yaptığınız kişi veya şirket',
  signatureBox: 'İmza kutusu',
  version: 'Form sürümü {{version}}',
};
