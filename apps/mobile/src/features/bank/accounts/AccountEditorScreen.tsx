import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { api, type BankAccount } from '@/api';
import { FieldFrame, Icon, Row, RowGroup } from '@/components';
import { showToast } from '@/feedback';
import {
  allowEmpty,
  createMessage,
  createTextSchema,
  FormScreen,
  requiredSchema,
  TextField,
  useSchemaForm,
} from '@/forms';
import { useTranslation } from '@/i18n';
import type { LeaveScreen } from '@/navigation';
import { BranchField, useActiveBranch, useProfile } from '@/session';

import { formatIban, getBankCode, hasIbanChecksum, hasIbanFormat, normalizeIban } from './iban';
import { cacheSavedAccount, useBanks } from './queries';
import { RouteAccount, type AccountProps } from './RouteAccount';

const accountSchema = z.object({
  iban: requiredSchema
    .overwrite(normalizeIban)
    .refine(hasIbanFormat, createMessage('bank.accounts.ibanFormat'))
    .refine(hasIbanChecksum, createMessage('bank.accounts.ibanChecksum')),
  bank: allowEmpty(createTextSchema(100)),
  name: createTextSchema(60),
  holder_name: createTextSchema(200),
  branch_id: requiredSchema,
});

function hasMovementsOrCodes(account: BankAccount): boolean {
  return account.last_movement_date !== undefined || account.qr_codes.length > 0;
}

function useIbanBank(ibanText: string) {
  const banks = useBanks();
  const bankCode = getBankCode(ibanText);
  const bankName = banks.data?.find(({ code }) => code === bankCode)?.name;
  const isBankUnknown = bankCode !== undefined && bankName === undefined && !banks.isLoading;
  return { bankName, isBankUnknown };
}

export function EditAccountScreen() {
  return <RouteAccount screen={AccountEditorScreen} />;
}

/** Edits `account`, or adds an account if there is none. */
export function AccountEditorScreen({ account: currentAccount }: Partial<AccountProps>) {
  const { t } = useTranslation();
  const { organisation } = useProfile();
  const activeBranch = useActiveBranch();
  // The version that was opened is the one that the save may replace.
  const [account] = useState(currentAccount);
  const [newId] = useState(randomUUID);
  const form = useSchemaForm(accountSchema, {
    iban: formatIban(account?.iban ?? ''),
    bank: account?.bank ?? '',
    name: account?.name ?? '',
    holder_name: account?.holder_name ?? organisation.name,
    branch_id: account?.branch_id ?? activeBranch.id,
  });

  const { bankName, isBankUnknown } = useIbanBank(
    useWatch({ control: form.control, name: 'iban' })
  );
  const isIbanLocked = account !== undefined && hasMovementsOrCodes(account);

  async function saveAccount(fields: z.output<typeof accountSchema>, leaveScreen: LeaveScreen) {
    if (account) {
      const body = { ...fields, expected_version: account.version };
      cacheSavedAccount(await api.put('/bank-accounts/{id}', { path: { id: account.id }, body }));
      leaveScreen();
    } else {
      cacheSavedAccount(await api.post('/bank-accounts', { body: { ...fields, id: newId } }));
      leaveScreen(() => router.replace({ pathname: '/bank-accounts/[id]', params: { id: newId } }));
    }
    showToast(t('common.saved'));
  }

  return (
    <FormScreen
      title={t(account ? 'bank.accounts.edit' : 'bank.accounts.new')}
      form={form}
      onSubmit={saveAccount}>
      {isIbanLocked ? (
        <FieldFrame label={t('bank.accounts.iban')} hint={t('bank.accounts.ibanLocked')}>
          <RowGroup>
            <Row
              title={account.bank}
              subtitle={formatIban(account.iban)}
              trailing={<Icon icon={Lock} size={16} color="textTertiary" />}
            />
          </RowGroup>
        </FieldFrame>
      ) : (
        <TextField
          control={form.control}
          name="iban"
          label={t('bank.accounts.iban')}
          hint={bankName ?? t('bank.accounts.ibanHint')}
          placeholder="TR00 0000 0000 0000 0000 0000 00"
          formatText={formatIban}
          autoCapitalize="characters"
          autoComplete="off"
        />
      )}
      {isBankUnknown && (
        <TextField
          control={form.control}
          name="bank"
          label={t('bank.accounts.bankName')}
          hint={t('bank.accounts.bankNameHint')}
          autoCapitalize="words"
        />
      )}
      <TextField
        control={form.control}
        name="name"
        label={t('bank.accounts.name')}
        placeholder={t('bank.accounts.namePlaceholder')}
      />
      <TextField
        control={form.control}
        name="holder_name"
        label={t('bank.accounts.holder')}
        hint={t('bank.accounts.holderHint')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <BranchField control={form.control} name="branch_id" />
    </FormScreen>
  );
}
