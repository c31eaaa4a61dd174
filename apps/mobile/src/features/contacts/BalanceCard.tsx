import { router } from 'expo-router';
import { View } from 'react-native';

import { Button, GradientCard, Text } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { entryIcons, transactionKinds } from './accountEntries';
import { describeBalance } from './balance';

const sideColors = { debtor: 'warning', creditor: 'accent', settled: 'textSecondary' } as const;

interface BalanceCardProps {
  readonly contactId: string;
  /** Undefined until it has loaded. */
  readonly balance: string | undefined;
}

export function BalanceCard({ contactId, balance }: BalanceCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const description = balance === undefined ? undefined : describeBalance(balance);

  return (
    <GradientCard material="touchstone" className="gap-3 border border-border">
      <View>
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="caption" color="textSecondary">
            {t('contacts.balance')}
          </Text>
          {description && (
            <Text variant="caption" weight="medium" color={sideColors[description.side]}>
              {t(`contacts.balanceSides.${description.side}`)}
            </Text>
          )}
        </View>
        <Text variant="title" color={description ? 'textPrimary' : 'textTertiary'}>
          {description ? formatMoney(description.amount) : '—'}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {transactionKinds.map((kind) => (
          <Button
            key={kind}
            label={t(`contacts.transaction.actions.${kind}`)}
            icon={entryIcons[kind]}
            variant="raised"
            size="small"
            className="min-w-[45%] grow"
            onPress={() =>
              router.navigate({
                pathname: '/contacts/[id]/transaction',
                params: { id: contactId, kind },
              })
            }
          />
        ))}
      </View>
    </GradientCard>
  );
}
