import Big from 'big.js';
import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import { View } from 'react-native';

import type { Metal, Product } from '@/api';
import { Button, GradientCard, Text } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

function sumPureGrams(products: readonly Product[], metal: Metal): Big {
  return products
    .filter((product) => product.metal === metal)
    .map(({ stock, unit_grams: unitGrams = 1, purity }) =>
      Big(stock).times(unitGrams).times(purity)
    )
    .reduce((sum, pureGrams) => sum.plus(pureGrams), Big(0))
    .round(2);
}

/** The pure weight of the stock of `products`, and the link to bulk stock. */
export function PureStockCard({ products }: { readonly products: readonly Product[] }) {
  const { t } = useTranslation();
  const { formatGrams } = useFormatter();
  const silverGrams = sumPureGrams(products, 'silver');

  return (
    <GradientCard material="gold" className="flex-row flex-wrap items-center justify-between gap-2">
      <View accessible>
        <Text variant="caption" weight="medium">
          {t('stock.pureGold')}
        </Text>
        <Text variant="title">{formatGrams(sumPureGrams(products, 'gold'))}</Text>
        {!silverGrams.eq(0) && (
          <Text variant="caption">
            {t('stock.pureSilver', { weight: formatGrams(silverGrams) })}
          </Text>
        )}
      </View>
      <Button
        label={t('stock.bulk.title')}
        icon={Layers}
        size="small"
        onPress={() => router.navigate('/bulk-stock')}
      />
    </GradientCard>
  );
}
