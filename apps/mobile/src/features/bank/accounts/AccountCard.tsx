import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import QrCode from 'lucide-react-native/icons/qr-code';
import { View } from 'react-native';

import type { BankAccount } from '@/api';
import { BrandStreaks, Button, GradientCard, Pressable, Text } from '@/components';
import { getBusinessDate, useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { BalanceText } from './BalanceText';
import { maskIban } from './iban';
import { openAccountPage } from './navigation';
import { RefreshFailure } from './RefreshFailure';

interface AccountCardProps {
  readonly account: BankAccount;
  readonly onOpenMovements: () => void;
  readonly className?: string;
}

export function AccountCard({ account, onOpenMovements, className = '' }: AccountCardProps) {
  const { t } = useTranslation();
  return (
    <GradientCard
      material="touchstone"
      className={`justify-between gap-3 border border-border ${className}`}>
      <Pressable onPress={onOpenMovements} className="gap-3">
        <View>
          <View className="flex-row gap-3">
            <Text weight="medium" numberOfLines={2} className="flex-1">
              {account.bank} · {account.name}
            </Text>
            <View className="-mb-1 -mt-2">
              <BrandStreaks size={36} />
            </View>
          </View>
          <View className="flex-row flex-wrap items-center gap-x-3">
            <Text variant="caption" color="textSecondary" isMonospaced>
              {maskIban(account.iban)}
            </Text>
            <BalanceStatus account={account} />
          </View>
        </View>
        <BalanceText
          balance={account.balance}
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
        />
      </Pressable>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('bank.movements.title')}
          icon={ArrowLeftRight}
          variant="raised"
          size="small"
          onPress={onOpenMovements}
        />
        <Button
          label={t('bank.qr.button')}
          icon={QrCode}
          variant="raised"
          size="small"
          onPress={() => openAccountPage(account, 'qr')}
        />
      </View>
    </GradientCard>
  );
}

/** Says why the balance may not be today's. */
function BalanceStatus({ account }: { readonly account: BankAccount }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const date = account.last_movement_date;

  if (account.refresh_error === 'unavailable') return <RefreshFailure />;
  if (date === getBusinessDate()) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {date === undefined
        ? t('bank.movements.empty.title')
        : t('bank.accounts.asOf', { date: formatDate(date) })}
    </Text>
  );
}
