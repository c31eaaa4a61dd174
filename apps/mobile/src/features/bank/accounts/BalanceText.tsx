import type { ComponentProps } from 'react';

import { Text } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

interface BalanceTextProps extends ComponentProps<typeof Text> {
  /** Undefined until the account has a movement with a balance. */
  readonly balance: string | undefined;
}

export function BalanceText({ balance, ...textProps }: BalanceTextProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();

  if (balance !== undefined) return <Text {...textProps}>{formatMoney(balance)}</Text>;
  return (
    <Text {...textProps} color="textTertiary" aria-label={t('bank.accounts.noBalance')}>
      ₺ —
    </Text>
  );
}
