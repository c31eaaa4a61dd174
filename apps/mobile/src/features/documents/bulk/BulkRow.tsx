import X from 'lucide-react-native/icons/x';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Card, IconButton, SelectBox } from '@/components';
import { useContact } from '@/features/contacts';
import { DecimalField, useStringField } from '@/forms';
import { useTranslation } from '@/i18n';
import { useBranchOptions } from '@/session';

import type { BulkForm } from './bulkSchema';

interface BulkRowProps extends Pick<BulkForm, 'control'> {
  readonly index: number;
  readonly isFromMovement: boolean;
  readonly senderName: string;
  readonly onPressBuyer: () => void;
  readonly onPressBranch: (branchId: string) => void;
  readonly onRemove: (() => void) | undefined;
}

export function BulkRow({
  control,
  index,
  isFromMovement,
  senderName,
  onPressBuyer,
  onPressBranch,
  onRemove,
}: BulkRowProps) {
  const { t } = useTranslation();
  const branchOptions = useBranchOptions();
  const buyer = useStringField({ control, name: `rows.${index}.contact_id` });
  const branchId = useWatch({ control, name: `rows.${index}.branch_id` });
  const { data: contact, isLoading } = useContact(buyer.value);
  const number = index + 1;

  return (
    <Card>
      <SelectBox
        label={t('documents.bulk.buyer', { number })}
        text={contact?.name}
        placeholder={t(isLoading ? 'common.loading' : 'contacts.select')}
        hint={
          buyer.value === '' && senderName !== ''
            ? t('documents.bulk.sender', { name: senderName })
            : undefined
        }
        error={buyer.error}
        onPress={onPressBuyer}
      />
      <View className="flex-row gap-2">
        <DecimalField
          control={control}
          name={`rows.${index}.amount`}
          label={t('documents.line.amount')}
          prefix="₺"
          className="flex-1"
        />
        {branchOptions.length > 1 && (
          <SelectBox
            label={t('common.branch')}
            text={branchOptions.find(({ value }) => value === branchId)?.label}
            isDisabled={isFromMovement}
            className="flex-1"
            onPress={() => onPressBranch(branchId)}
          />
        )}
      </View>
      {onRemove && (
        <IconButton
          icon={X}
          variant="subtle"
          label={t('documents.bulk.removeRow', { number })}
          onPress={onRemove}
          className="absolute right-1 top-0"
        />
      )}
    </Card>
  );
}
