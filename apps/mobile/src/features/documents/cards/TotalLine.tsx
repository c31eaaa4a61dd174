import { View } from 'react-native';

import { Text } from '@/components';
import { useFormatter } from '@/format';

export function TotalLine({ label, amount }: { readonly label: string; readonly amount: string }) {
  const { formatMoney } = useFormatter();
  return (
    <View accessible className="flex-row items-center justify-between gap-3">
      <Text color="textSecondary">{label}</Text>
      <Text variant="subheading">{formatMoney(amount)}</Text>
    </View>
  );
}
