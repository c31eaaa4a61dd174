import type { en } from './en';

export const tr: typeof en = {
  title: 'Kanıt',
  share: 'Kanıt dosyasını paylaş',
  shareHint: 'Denetim için PDF; müşteriye verilmez',
  inspection: {
    title: 'Denetim dosyası',
    personHint: 'Bu müşterinin tüm kayıtları',
    scope: 'Kapsam',
    scopes: { period: 'Dönem', person: 'Kişi' },
    customer: 'Müşteri',
    contents: 'Dosyanın içeriği',
    records_one: '{{amount}} kayıt',
    records_other: '{{amount}} kayıt',
    recordsHint: 'Kimlik, form ve kontroller (PDF)',
    originals_one: '{{amount}} mühürlü kaydın aslı',
    originals_other: '{{amount}} mühürlü kaydın aslı',
    originalsHint: 'Hiçbir şeyin değişmediğinin kanıtı',
    index: 'Kayıt listesi',
    indexHint: 'Excel tablosu',
    unsealed_one: '{{amount}} kayıt henüz mühürlenmedi; dosyada mühürsüz olarak görünür.',
    unsealed_other: '{{amount}} kayıt henüz mühürlenmedi; dosyada mühürsüz olarak görünür.',
    noRecords: 'Bu seçimde kayıt yok. Dönemi ya da şubeyi değiştirin.',
    prepare: 'Dosyayı hazırla',
    downloading: {
      title: 'Dosya hazırlanıyor',
      message: 'Miyar’ı açık tutun. Uzun bir dönem birkaç dakika sürebilir.',
    },
    ready: {
      title: 'Dosya hazır',
      message: 'Kişisel veri içerir. Yalnızca yetkili kişilerle paylaşın.',
    },
    downloaded: '{{megabytes}} MB indirildi',
    share: 'Paylaş ya da kaydet',
    stop: 'Durdur',
    leave: { title: 'Hazırlama durdurulsun mu?', message: 'Şu ana kadar indirilen kısım silinir.' },
    failed:
      'Dosya tamamlanamadı. Bağlantınızı ve telefondaki boş alanı kontrol edip yeniden deneyin.',
  },
  errors: {
    export_too_large:
      'Bir dosyada en fazla {{limit}} kayıt olabilir. Daha kısa bir dönem ya da tek bir şube seçin.',
  },
};
