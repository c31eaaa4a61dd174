import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { FlatList, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { Contact } from '@/api';
import { Button, OptionSheet, SCREEN_MARGIN, Section, TextButton } from '@/components';
import { ContactPickerSheet } from '@/features/contacts';
import { useTranslation } from '@/i18n';
import { useActiveBranch, useBranchOptions } from '@/session';

import { BulkRow } from './BulkRow';
import { buildRowValues, MAX_ROW_COUNT, type BulkForm } from './bulkSchema';

/** The summary and the submit button, which stay above the keyboard, plus a margin. */
const FOOTER_OFFSET = 150;

interface BuyerChoice {
  readonly index: number;
  readonly selectedId: string;
  readonly suggestion: Pick<Contact, 'name' | 'tax_id'>;
}

interface BranchChoice {
  readonly indexes: readonly number[];
  readonly selectedId: string;
}

function renderScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={FOOTER_OFFSET} />;
}

/** A FlatList, because FlashList would recycle a focused input into another row. All rows share two sheets. */
export function BulkRowList({
  form,
  header,
}: {
  readonly form: BulkForm;
  readonly header: ReactNode;
}) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'rows' });
  const branchOptions = useBranchOptions();
  const activeBranch = useActiveBranch();
  const [buyerChoice, setBuyerChoice] = useState<BuyerChoice>();
  const [branchChoice, setBranchChoice] = useState<BranchChoice>();
  // The row of a bank movement keeps that movement's branch.
  const manualIndexes = fields.flatMap((row, index) =>
    row.bank_movement_id === '' ? [index] : []
  );

  function openBuyerSheet(index: number) {
    const { contact_id: selectedId, sender } = form.getValues(`rows.${index}`);
    setBuyerChoice({ index, selectedId, suggestion: sender });
  }

  function selectBuyer({ id }: Contact) {
    if (!buyerChoice) return;
    form.setValue(`rows.${buyerChoice.index}.contact_id`, id, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  function selectBranch(branchId: string) {
    for (const index of branchChoice?.indexes ?? [])
      form.setValue(`rows.${index}.branch_id`, branchId, { shouldDirty: true });
  }

  function appendRow() {
    const branchId = form.getValues('rows').at(-1)?.branch_id ?? activeBranch.id;
    append(buildRowValues({ branchId }), { shouldFocus: false });
  }

  const applyToAllButton = branchOptions.length > 1 && manualIndexes.length > 0 && (
    <TextButton
      label={t('documents.bulk.applyBranch')}
      onPress={() => setBranchChoice({ indexes: manualIndexes, selectedId: '' })}
    />
  );

  return (
    <>
      <FlatList
        data={fields}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <BulkRow
            control={form.control}
            index={index}
            isFromMovement={item.bank_movement_id !== ''}
            senderName={item.sender.name}
            onPressBuyer={() => openBuyerSheet(index)}
            onPressBranch={(selectedId) => setBranchChoice({ indexes: [index], selectedId })}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        )}
        ListHeaderComponent={
          <View className="gap-4">
            {header}
            <Section label={t('documents.bulk.rows')} action={applyToAllButton} />
          </View>
        }
        ListFooterComponent={
          fields.length < MAX_ROW_COUNT ? (
            <Button
              label={t('documents.bulk.addRow')}
              icon={Plus}
              variant="dashed"
              onPress={appendRow}
            />
          ) : null
        }
        renderScrollComponent={renderScrollView}
        contentContainerStyle={{ gap: 12, padding: SCREEN_MARGIN, paddingTop: 6 }}
        keyboardShouldPersistTaps="handled"
        removeClippedSubviews={false}
        windowSize={7}
      />
      <ContactPickerSheet
        isOpen={buyerChoice !== undefined}
        onClose={() => setBuyerChoice(undefined)}
        title={t('documents.types.invoice.party')}
        selectedId={buyerChoice?.selectedId}
        suggestion={buyerChoice?.suggestion}
        onSelect={selectBuyer}
      />
      <OptionSheet
        isOpen={branchChoice !== undefined}
        onClose={() => setBranchChoice(undefined)}
        title={t('common.branch')}
        options={branchOptions}
        value={branchChoice?.selectedId ?? ''}
        onChange={selectBranch}
      />
    </>
  );
}
