import type { en } from './en';

export const tr: typeof en = {
  title: 'Ürünler ve stok',
  product: 'Ürün',
  stock: 'Stok',
  branchStock: '{{branch}} stoku',
  pureGold: 'Stoktaki has altın',
  pureSilver: 'Has gümüş {{weight}}',
  newProduct: 'Yeni ürün',
  editProduct: 'Ürünü düzenle',
  selectProduct: 'Ürün seçin',
  search: 'Ürün ara',
  searchForMore: 'Diğer ürünleri bulmak için arayın.',
  addStarterCatalogue: 'Hazır listeyi ekle',
  fineness: '{{value}} milyem',
  karat: '{{karat}} ayar',
  empty: {
    title: 'Henüz ürün yok',
    message:
      'Sık kullanılan ayarlar, sarrafiye ve külçelerle başlayın. Sonradan düzenleyebilirsiniz.',
  },
  sections: {
    negative: 'Eksi stok',
    inStock: 'Stokta',
    outOfStock: 'Stokta yok',
    archived: 'Arşivde',
  },
  fields: {
    name: 'Ürün adı',
    unit: 'Birim',
    unitGrams: 'Bir adedin ağırlığı',
    metal: 'Maden',
    purity: 'Saflık',
    puritySuffix: 'milyem',
    purityError: 'Milyem olarak girin; örneğin 22 ayar için 916.',
    taxTreatment: 'KDV uygulaması',
    archive: 'Arşivle',
    archiveHint: 'Ürün yeni belgelerde görünmez, geçmişi saklanır.',
  },
  units: {
    gram: 'Gram',
    piece: 'Adet',
  },
  unitSymbols: {
    gram: 'g',
    piece: 'adet',
  },
  metals: {
    gold: 'Altın',
    silver: 'Gümüş',
  },
  taxTreatments: {
    special_base: 'Özel matrah',
    exempt: 'KDV istisnası',
    standard: 'Normal KDV',
  },
  taxTreatmentHints: {
    special_base: 'Takı ve sarrafiye: külçe bedeli düşüldükten sonra KDV',
    exempt: 'Külçe altın ve gümüş: KDV yok',
    standard: 'Taş, tamir ve diğer ürünler: bedelin tamamına KDV',
  },
  directions: {
    in: 'Giriş',
    out: 'Çıkış',
  },
  moves: {
    add: 'Stok girişi veya çıkışı yap',
    emptyTitle: 'Henüz hareket yok',
    emptyMessage: 'Açılış stokunu girin. Sonrasında fatura ve pusulalar stoku günceller.',
    resultingStock: 'Kalan {{quantity}}',
    titles: {
      manual: {
        in: 'Stok girişi',
        out: 'Stok çıkışı',
      },
      document: {
        in: 'Alış',
        out: 'Satış',
      },
      cancellation: {
        in: 'Satış iptali',
        out: 'Alış iptali',
      },
    },
  },
  bulk: {
    title: 'Toplu stok',
    emptyTitle: 'Henüz satır yok',
    emptyMessage: 'Giren veya çıkan her ürün için bir satır ekleyin, hepsini tek seferde kaydedin.',
    addRow: 'Satır ekle',
    removeRow: '{{name}} satırını kaldır',
    rowLimit: 'Tek seferde en fazla {{limit}} satır kaydedilir.',
    branchChanged:
      '{{previous}} şubesine artık erişiminiz yok. Bu satırlar {{current}} şubesine kaydedilecek.',
    direction: 'Giriş veya çıkış',
    quantity: 'Miktar',
    preview: '{{label}}: önce {{current}}, sonra {{resulting}}',
    goesNegative: 'Stok eksiye düşüyor',
    negativeCount_one: '{{count}} üründe stok eksiye düşecek.',
    negativeCount_other: '{{count}} üründe stok eksiye düşecek.',
    save_one: '{{count}} satırı kaydet',
    save_other: '{{count}} satırı kaydet',
    confirmTitle: 'Stok eksiye düşecek',
    confirm: 'Yine de kaydet',
    saved: 'Stok güncellendi',
  },
  errors: {
    stock_negative: 'Bir ürünün stoku eksiye düşüyor.',
    item_limit_reached: 'Bu liste dolu. En fazla {{limit}} kayıt eklenebilir.',
  },
};
