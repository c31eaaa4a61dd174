import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { api, ApiError, invalidateResources, type NewCustomerTransaction } from '@/api';
import { Avatar, Row, RowGroup, TextButton } from '@/components';
import { confirmCashTransaction } from '@/features/compliance';
import { showToast } from '@/feedback';
import { useFormatter } from '@/format';
import {
  allowEmpty,
  createTextSchema,
  DecimalField,
  FormScreen,
  moneySchema,
  requiredSchema,
  SegmentedField,
  TextField,
  useSchemaForm,
} from '@/forms';
import { useTranslation } from '@/i18n';
import { BranchField, useActiveBranch } from '@/session';

import { transactionKinds } from './accountEntries';
import { describeBalance } from './balance';
import { PaymentMethodField, paymentMethodSchema } from './PaymentMethodField';
import { useBalance, useContact } from './queries';

const transactionSchema = z.object({
  kind: z.enum(transactionKinds),
  amount: moneySchema,
  payment_method: paymentMethodSchema,
  branch_id: requiredSchema,
  note: allowEmpty(createTextSchema(200)),
});

/** Returns false if the user declines to exceed the cash limit. */
async function saveTransaction(contactId: string, body: NewCustomerTransaction): Promise<boolean> {
  const path = { id: contactId };
  try {
    await api.post('/contacts/{id}/transactions', { path, body });
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'cash_limit_exceeded')) throw error;
    if (!(await confirmCashTransaction(error))) return false;
    await api.post('/contacts/{id}/transactions', {
      path,
      body: { ...body, confirms_cash_limit: true },
    });
  }
  return true;
}

export function TransactionScreen() {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const params = useLocalSearchParams<{ id: string; kind?: string }>();
  const { data: contact } = useContact(params.id);
  const { data: balance } = useBalance(params.id);
  const [id] = useState(randomUUID);
  const form = useSchemaForm(transactionSchema, {
    kind: params.kind === 'payment' ? 'payment' : 'collection',
    amount: '',
    payment_method: '',
    branch_id: useActiveBranch().id,
    note: '',
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const { amount, side } = describeBalance(balance ?? '0');
  const canSettle = side === (kind === 'collection' ? 'debtor' : 'creditor');

  function fillWholeBalance() {
    form.setValue('amount', formatNumber(amount, { minDecimals: 2 }), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FormScreen
      title={t('contacts.transaction.title')}
      form={form}
      onSubmit={async (fields, leaveScreen) => {
        if (!(await saveTransaction(params.id, { ...fields, id }))) return;
        invalidateResources('contacts');
        showToast(t('common.saved'));
        leaveScreen();
      }}>
      {contact && (
        <RowGroup>
          <Row
            leading={<Avatar name={contact.name} />}
            title={contact.name}
            subtitle={
              balance !== undefined &&
              `${t(`contacts.balanceSides.${side}`)} · ${formatMoney(amount)}`
            }
          />
        </RowGroup>
      )}
      <SegmentedField
        control={control}
        name="kind"
        label={t('contacts.transaction.kind')}
        isLabelHidden
        hint={t(`contacts.transaction.hints.${kind}`)}
        options={transactionKinds.map((value) => ({
          value,
          label: t(`contacts.entryKinds.${value}`),
        }))}
      />
      <DecimalField
        control={control}
        name="amount"
        label={t('contacts.transaction.amount')}
        prefix="₺"
        returnKeyType="done"
        trailing={
          canSettle && (
            <TextButton label={t('contacts.transaction.wholeBalance')} onPress={fillWholeBalance} />
          )
        }
      />
      <PaymentMethodField control={control} name="payment_method" />
      <BranchField control={control} name="branch_id" />
      <TextField
        control={control}
        name="note"
        label={t('contacts.transaction.note')}
        isOptional
        returnKeyType="done"
      />
    </FormScreen>
  );
}
