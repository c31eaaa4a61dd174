import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { api, invalidateResources } from '@/api';
import { Avatar, Row, RowGroup, TextButton } from '@/components';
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
        await api.post('/contacts/{id}/transactions', {
          path: { id: params.id },
          body: { ...fields, id },
        });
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
