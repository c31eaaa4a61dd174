import { router } from 'expo-router';
import { View } from 'react-native';

import { Button, Card, Tag, Text } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { entryIcons, transactionKinds } from './accountEntries';
import { describeBalance } from './balance';

const sideTones = { debtor: 'warning', creditor: 'accent', settled: 'neutral' } as const;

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
    <Card>
      <View>
        <View className="min-h-6 flex-row items-center justify-between gap-2">
          <Text variant="caption" color="textSecondary">
            {t('contacts.balance')}
          </Text>
          {description && (
            <Tag
              label={t(`contacts.balanceSides.${description.side}`)}
              tone={sideTones[description.side]}
            />
          )}
        </View>
        <Text variant="title" color={description ? 'textPrimary' : 'textTertiary'}>
          {description ? formatMoney(description.amount) : '—'}
        </Text>
      </View>
      <View className="flex-row gap-2">
        {transactionKinds.map((kind) => (
          <Button
            key={kind}
            label={t(`contacts.transaction.actions.${kind}`)}
            icon={entryIcons[kind]}
            variant="secondary"
            size="small"
            className="flex-1"
            onPress={() =>
              router.push({
                pathname: '/contacts/[id]/transaction',
                params: { id: contactId, kind },
              })
            }
          />
        ))}
      </View>
    </Card>
  );
}
