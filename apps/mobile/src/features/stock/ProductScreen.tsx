import Big from 'big.js';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';

import type { Product } from '@/api';
import {
  Button,
  Card,
  IconButton,
  PagedList,
  QueryFallback,
  StackScreen,
  Tag,
  Text,
} from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';
import { useActiveBranch } from '@/session';

import { useProduct, useStockMoves } from './queries';
import { StockMoveRow } from './StockMoveRow';
import { useStockFormatter } from './useStockFormatter';

export function ProductScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const branch = useActiveBranch();
  const productQuery = useProduct(id, branch.id);
  const movesQuery = useStockMoves(id, branch.id);
  const product = productQuery.data;

  if (!product) {
    return (
      <StackScreen title={t('stock.product')}>
        <QueryFallback query={productQuery} />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={product.name}
      layout="fill"
      actions={
        <IconButton
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => router.navigate(`/products/${id}/edit`)}
          className="-mr-2.5"
        />
      }>
      <PagedList
        query={{
          ...movesQuery,
          refetch: () => Promise.all([movesQuery.refetch(), productQuery.refetch()]),
        }}
        items={movesQuery.data}
        header={<StockCard product={product} branchName={branch.name} />}
        getSectionLabel={(move) => formatDay(move.created_at)}
        renderRow={(move) => <StockMoveRow move={move} unit={product.unit} />}
        emptyState={{
          icon: Layers,
          tone: 'neutral',
          title: t('stock.moves.emptyTitle'),
          message: t('stock.moves.emptyMessage'),
        }}
      />
    </StackScreen>
  );
}

interface StockCardProps {
  readonly product: Product;
  readonly branchName: string;
}

function StockCard({ product, branchName }: StockCardProps) {
  const { t } = useTranslation();
  const { formatQuantity, describeProduct } = useStockFormatter();
  const description = describeProduct(product);

  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="caption" color="textSecondary">
          {t('stock.branchStock', { branch: branchName })}
        </Text>
        <Text variant="title" color={Big(product.stock).lt(0) ? 'error' : 'textPrimary'}>
          {formatQuantity(product.stock, product.unit)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {product.is_archived && <Tag label={t('stock.sections.archived')} tone="warning" />}
        {description !== '' && <Tag label={description} tone="accent" />}
        <Tag label={t(`stock.taxTreatments.${product.tax_treatment}`)} />
      </View>
      <Button
        label={t('stock.moves.add')}
        icon={ArrowDownUp}
        variant="secondary"
        size="small"
        onPress={() =>
          router.navigate({ pathname: '/bulk-stock', params: { productId: product.id } })
        }
      />
    </Card>
  );
}
