import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PaymentMethod } from '@/api';
import { Avatar, Icon, LabeledValue, Pressable, RowGroup, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useBranchOptions } from '@/session';

interface PartyCardProps {
  readonly name: string;
  readonly subtitle: string;
  readonly tag?: ReactNode;
  readonly branchId: string;
  readonly seriesPrefix: string | undefined;
  readonly paymentMethod: PaymentMethod | undefined;
  readonly onPress?: () => void;
}

export function PartyCard({
  name,
  subtitle,
  tag,
  branchId,
  seriesPrefix,
  paymentMethod,
  onPress,
}: PartyCardProps) {
  const { t } = useTranslation();
  const branch = useBranchOptions().find(({ value }) => value === branchId);
  // The tag wraps below the subtitle, so that a long name keeps the full width.
  const party = (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <Avatar name={name} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="shrink">
          <Text weight="medium">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        {tag}
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} color="textTertiary" />}
    </View>
  );
  return (
    <RowGroup>
      {onPress ? <Pressable onPress={onPress}>{party}</Pressable> : party}
      <View className="flex-row gap-4 px-4 py-3">
        <LabeledValue
          label={t('common.branch')}
          value={branch?.label ?? '—'}
          className="shrink grow"
        />
        {seriesPrefix !== undefined && (
          <LabeledValue label={t('series.label')} value={seriesPrefix} className="grow" />
        )}
        {paymentMethod && (
          <LabeledValue
            label={t('documents.payment')}
            value={t(`contacts.paymentMethods.${paymentMethod}`)}
            className="grow"
          />
        )}
      </View>
    </RowGroup>
  );
}
