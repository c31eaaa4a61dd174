import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PaymentMethod } from '@/api';
import { Avatar, LabeledValue, Row, RowGroup } from '@/components';
import { useTranslation } from '@/i18n';
import { useBranchOptions } from '@/session';

interface PartyCardProps {
  readonly name: string;
  readonly subtitle: string;
  readonly tag: ReactNode;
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
  return (
    <RowGroup>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        subtitle={subtitle}
        trailing={tag}
        onPress={onPress}
      />
      <View className="flex-row justify-between gap-4 px-4 py-3">
        <LabeledValue label={t('common.branch')} value={branch?.label ?? ''} className="shrink" />
        {seriesPrefix !== undefined && (
          <LabeledValue label={t('series.label')} value={seriesPrefix} />
        )}
        {paymentMethod && (
          <LabeledValue
            label={t('documents.payment')}
            value={t(`contacts.paymentMethods.${paymentMethod}`)}
          />
        )}
      </View>
    </RowGroup>
  );
}
