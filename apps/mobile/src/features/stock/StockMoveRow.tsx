import { router } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';

import type { ProductUnit, StockMove } from '@/api';
import { IconTile, Row, Text } from '@/components';
import { formatTime } from '@/format';
import { useTranslation } from '@/i18n';

import { getStockChange } from './stockChanges';
import { useStockFormatter } from './useStockFormatter';

interface StockMoveRowProps {
  readonly move: StockMove;
  readonly unit: ProductUnit;
}

export function StockMoveRow({ move, unit }: StockMoveRowProps) {
  const { t } = useTranslation();
  const { formatQuantity, formatBareQuantity } = useStockFormatter();
  const isIncoming = move.direction === 'in';

  return (
    <Row
      leading={
        <IconTile
          icon={isIncoming ? ArrowDownLeft : ArrowUpRight}
          tone={isIncoming ? 'success' : 'neutral'}
          shape="circle"
        />
      }
      title={t(`stock.moves.titles.${move.source}.${move.direction}`)}
      subtitle={move.document_number ?? `${formatTime(move.created_at)} · ${move.created_by_name}`}
      onPress={
        move.document_id === undefined
          ? undefined
          : () => router.navigate(`/documents/${move.document_id}`)
      }
      titleTrailing={
        <Text weight="medium" color={isIncoming ? 'success' : 'textPrimary'}>
          {formatQuantity(getStockChange(move), unit, { isSigned: true })}
        </Text>
      }
      subtitleTrailing={
        <Text variant="caption" color="textSecondary">
          {t('stock.moves.resultingStock', {
            quantity: formatBareQuantity(move.resulting_stock, unit),
          })}
        </Text>
      }
    />
  );
}
