import Big from 'big.js';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Coins from 'lucide-react-native/icons/coins';
import Cuboid from 'lucide-react-native/icons/cuboid';
import Gem from 'lucide-react-native/icons/gem';
import Package from 'lucide-react-native/icons/package';

import type { Product } from '@/api';
import { Row, Text } from '@/components';

import { useStockFormatter } from './useStockFormatter';

interface ProductRowProps {
  readonly product: Product;
  readonly onPress: () => void;
  /** Makes the row an option of a picker. */
  readonly isSelected?: boolean;
}

export function ProductRow({ product, onPress, isSelected }: ProductRowProps) {
  const { describeProduct, formatQuantity } = useStockFormatter();
  const stock = Big(product.stock);
  const nonNegativeColor = stock.eq(0) ? 'textTertiary' : 'textPrimary';

  return (
    <Row
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      icon={isSelected ? Check : getProductIcon(product)}
      tone={product.metal === 'gold' && !product.is_archived ? 'accent' : 'neutral'}
      title={product.name}
      subtitle={describeProduct(product)}
      trailing={
        <Text variant="segment" isMonospaced color={stock.lt(0) ? 'error' : nonNegativeColor}>
          {formatQuantity(stock, product.unit)}
        </Text>
      }
      onPress={onPress}
    />
  );
}

function getProductIcon({ tax_treatment, unit }: Product): LucideIcon {
  if (tax_treatment === 'standard') return Package;
  if (tax_treatment === 'exempt') return Cuboid;
  return unit === 'piece' ? Coins : Gem;
}
