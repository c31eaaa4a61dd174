import type { en } from './en';

export const tr: typeof en = {
  title: 'Kurallar',
  new: 'Yeni kural',
  edit: 'Kuralı düzenle',
  search: 'Kural ara',
  selectContact: 'Carilerden seç',
  descriptionContains: 'Açıklamada “{{text}}”',
  conditionRequired: 'Ad, TCKN/VKN veya aranacak metin girin.',
  confirmationTitle_one: 'Uyarı',
  confirmationTitle_other: '{{count}} uyarı',
  sections: {
    party: 'Kişi veya firma',
    movement: 'Banka hareketi',
  },
  fields: {
    warning: 'Uyarı mesajı',
    warningHint: 'Eşleşen belge ancak bu uyarı onaylanınca oluşturulur.',
    partyName: 'Ad soyad veya unvan',
    partyTaxId: 'TCKN / VKN',
    partyTaxIdHint: 'Aynı adı taşıyanları ayırt eder.',
    matchText: 'Aranacak metin',
    matchTextHint: 'Hareketin açıklamasında bu metin geçiyorsa uyarı gösterilir.',
  },
  empty: {
    title: 'Henüz kural yok',
    message: 'Kural, seçtiğiniz kişi veya firmaya belge kesilmeden önce uyarınızı gösterir.',
  },
  deletion: {
    action: 'Kuralı sil',
    title: 'Kural silinsin mi?',
    message: 'Bu uyarı artık gösterilmeyecek.',
    done: 'Kural silindi',
  },
  errors: {
    rule_warning_unacknowledged:
      'Bu belge için bir uyarı var. Okuyup onaylamak için yeniden deneyin.',
  },
};
