import { useQuery } from '@tanstack/react-query';
import UserCheck from 'lucide-react-native/icons/user-check';
import { View } from 'react-native';

import { api, type Identity, type KnownDetails } from '@/api';
import { Button, Icon, Text } from '@/components';
import { formatDate, formatPhone } from '@/format';
import { useTranslation } from '@/i18n';

interface ReturningCustomerCardProps {
  readonly draftId: string;
  readonly identity: Identity;
  readonly onUse: (details: KnownDetails) => void;
}

/** Offers the details of the customer's last record. Renders nothing for a new customer or offline. */
export function ReturningCustomerCard({ draftId, identity, onUse }: ReturningCustomerCardProps) {
  const { t } = useTranslation();
  const { data } = useQuery({
    queryKey: ['returning-customer', draftId, identity],
    queryFn: ({ signal }) =>
      api.post('/verifications/returning-customer', { body: identity, signal }),
    gcTime: 0,
  });
  const details = data?.known_details;
  if (!details || details.verification_id === draftId) return null;

  const { address, occupation, phone } = details;
  return (
    <View className="gap-3 rounded-group border border-accentBorder bg-accentSurface p-4">
      <View className="flex-row items-center gap-2">
        <Icon icon={UserCheck} size={18} color="accent" />
        <Text weight="semibold" className="flex-1">
          {t('wizard.returning.title')}
        </Text>
        <Text variant="caption" color="textSecondary" isMonospaced>
          {formatDate(details.created_at)}
        </Text>
      </View>
      <Text color="textSecondary">
        {[address, occupation, phone && formatPhone(phone)].filter(Boolean).join('\n')}
      </Text>
      <Button label={t('wizard.returning.action')} size="small" onPress={() => onUse(details)} />
    </View>
  );
}
