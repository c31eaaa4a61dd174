import type { en } from './en';

export const tr: typeof en = {
  title: 'Kişisel veriler (KVKK)',
  export: 'Müşterinin verilerini dışa aktar',
  exportHint: 'Başvuran müşteriye verilecek PDF',
  retention: {
    until: '{{date}} tarihine kadar saklanır',
    endedOn: 'Saklama süresi doldu: {{date}}',
    ended: 'Saklama süresi doldu',
    rule: 'Son işlemden itibaren {{years}} yıl',
  },
  erasable: {
    title: 'İmha edilecek kayıtlar',
    count_one: '{{amount}} kayıt imha bekliyor',
    count_other: '{{amount}} kayıt imha bekliyor',
    endedOn: 'Süresi doldu: {{date}}',
    notice:
      'Bu kayıtların saklama süresi doldu. Süren bir dava ya da denetim yoksa KVKK gereği imha etmeniz gerekir.',
    emptyTitle: 'İmha edilecek kayıt yok',
    emptyMessage:
      'Saklama süresi dolan kayıtlar burada görünür. Onayınız olmadan hiçbir kayıt imha edilmez.',
  },
  erasure: {
    action: 'Kaydı imha et',
    title: 'Kayıt kalıcı olarak imha edilsin mi?',
    message:
      '{{name}} adlı müşterinin kimlik bilgileri, görüntüleri ve imzası yok edilir; geri getirilemez. Cari kartı ve kesilmiş belgeler kalır.',
    confirm: 'İmha et',
    done: 'Kayıt imha edildi',
  },
  errors: {
    retention_not_ended: 'Saklama süresi dolmadan bu kayıt imha edilemez.',
    verification_backs_document: 'Bu müşteriye belge kesildiği için kaydın saklanması gerekiyor.',
  },
};
