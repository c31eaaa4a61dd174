import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Store from 'lucide-react-native/icons/store';
import X from 'lucide-react-native/icons/x';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Card, Chip, IconButton, Notice, SelectBox, Tag, Text } from '@/components';
import { useContact } from '@/features/contacts';
import { DecimalField, useStringField } from '@/forms';
import { useTranslation } from '@/i18n';
import { useBranchControl } from '@/session';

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
  const buyer = useStringField({ control, name: `rows.${index}.contact_id` });
  const branchId = useWatch({ control, name: `rows.${index}.branch_id` });
  const branch = useBranchControl(branchId);
  const branchName = branch.branchName ?? t('common.select');
  const { data: contact, isLoading } = useContact(buyer.value);
  const number = index + 1;

  return (
    <Card>
      <View className="-my-2.5 min-h-11 flex-row items-center gap-1">
        <Text weight="medium" className="grow">
          {t('documents.bulk.row', { number })}
        </Text>
        {branch.isVisible && (
          <View className="shrink">
            {isFromMovement ? (
              <Tag label={branchName} icon={Store} />
            ) : (
              <Chip
                label={branchName}
                accessibilityLabel={t('common.branchChip', { name: branchName })}
                icon={Store}
                trailingIcon={ChevronDown}
                onPress={() => onPressBranch(branchId)}
              />
            )}
          </View>
        )}
        {onRemove && (
          <IconButton
            icon={X}
            variant="subtle"
            label={t('documents.bulk.removeRow', { number })}
            onPress={onRemove}
            className="-mr-3"
          />
        )}
      </View>
      {branch.accessError !== undefined && <Notice tone="error" message={branch.accessError} />}
      <View className="gap-2">
        {buyer.value === '' && senderName !== '' && (
          <Text variant="caption" color="textSecondary">
            {t('documents.bulk.sender', { name: senderName })}
          </Text>
        )}
        <SelectBox
          label={t('documents.bulk.buyer', { number })}
          isLabelHidden
          text={contact?.name}
          placeholder={t(isLoading ? 'common.loading' : 'documents.bulk.selectBuyer')}
          error={buyer.error}
          onPress={onPressBuyer}
        />
        <DecimalField
          control={control}
          name={`rows.${index}.amount`}
          label={t('documents.line.amount')}
          isLabelHidden
          placeholder={t('documents.line.amount')}
          prefix="₺"
        />
      </View>
    </Card>
  );
}
