import Big from 'big.js';
import { View } from 'react-native';

import { useIsOnline, type BankMovement } from '@/api';
import { Button, Text, TextButton } from '@/components';
import { startBulkInvoice } from '@/features/documents';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { isIncoming, toDocumentSource } from './movement';
import { useExemption } from './queries';

interface SelectionFooterProps {
  readonly movements: readonly BankMovement[];
  /** Whether more pages of `movements` are still loading. */
  readonly isLoading: boolean;
  readonly onDone: () => void;
}

export function SelectionFooter({ movements, isLoading, onDone }: SelectionFooterProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const isOnline = useIsOnline();
  const exemption = useExemption(onDone);
  const payments = movements.filter(isIncoming);
  const total = payments.reduce((sum, { amount }) => sum.plus(amount), Big(0));
  return (
    <>
      <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="medium" className="py-2">
          {t('bank.attention.total', { amount: formatMoney(total) })}
        </Text>
        <TextButton
          label={t('bank.movements.exempt')}
          isDisabled={movements.length === 0 || isLoading || !isOnline}
          isLoading={exemption.isPending}
          onPress={() =>
            exemption.mutate({ movement_ids: movements.map(({ id }) => id), is_exempt: true })
          }
        />
      </View>
      <Button
        label={
          payments.length === 0
            ? t('bank.selection.invoiceNone')
            : t('bank.selection.invoice', { count: payments.length })
        }
        isDisabled={payments.length === 0}
        isLoading={isLoading && isOnline}
        requiresConnection
        onPress={() => {
          onDone();
          startBulkInvoice(payments.map(toDocumentSource));
        }}
      />
    </>
  );
}
