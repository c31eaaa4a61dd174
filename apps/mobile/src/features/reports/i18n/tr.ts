import type { en } from './en';

export const tr: typeof en = {
  title: 'Aylık döküm',
  previousMonth: 'Önceki ay',
  nextMonth: 'Sonraki ay',
  sales: 'Satışlar, KDV dahil',
  purchases: 'Alışlar',
  vat: 'KDV',
  withholding: 'Stopaj',
  documentCount_one: '{{count}} belge',
  documentCount_other: '{{count}} belge',
  share: 'Paylaş',
  empty: {
    title: 'Bu aya ait belge yok',
    message: 'Kesilen faturalar ve gider pusulaları burada şubeye ve KDV türüne göre toplanır.',
  },
  email: {
    action: 'E-posta',
    title: 'Mali müşavire gönder',
    address: 'Mali müşavirin e-posta adresi',
    hint: 'Excel dosyasında müşterilerinizin adları ve kimlik numaraları yer alır.',
    send: 'Dökümü gönder',
    done: 'Döküm gönderildi',
  },
};
