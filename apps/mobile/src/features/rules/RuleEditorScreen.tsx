import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { api, invalidateResources, type Contact, type Rule } from '@/api';
import {
  Button,
  ErrorNotice,
  IconButton,
  QueryFallback,
  Section,
  StackScreen,
  TextButton,
  useDisclosure,
} from '@/components';
import { ContactPickerSheet } from '@/features/contacts';
import { requestConfirmation, showToast } from '@/feedback';
import {
  allowEmpty,
  createMessage,
  createTextSchema,
  taxIdSchema,
  TextField,
  useSchemaForm,
  useSubmit,
  type SchemaForm,
} from '@/forms';
import { useTranslation } from '@/i18n';
import { useDiscardGuard } from '@/navigation';

import { useRule } from './queries';

const ruleSchema = z
  .object({
    party_name: allowEmpty(createTextSchema(200)),
    party_tax_id: allowEmpty(taxIdSchema),
    match_text: allowEmpty(createTextSchema(100)),
    warning: createTextSchema(500),
  })
  .refine((rule) => [rule.party_name, rule.party_tax_id, rule.match_text].some(Boolean), {
    path: ['party_name'],
    ...createMessage('rules.conditionRequired'),
  });

type RuleForm = SchemaForm<typeof ruleSchema>;

/** A missing condition is reported on `party_name`, which an edit of another field does not validate. */
function revalidateCondition(form: RuleForm): void {
  if (form.getFieldState('party_name').invalid) void form.trigger('party_name');
}

export function NewRuleScreen() {
  return <RuleEditor />;
}

export function EditRuleScreen() {
  const { t } = useTranslation();
  const query = useRule(useLocalSearchParams<{ id: string }>().id);

  if (query.data) return <RuleEditor rule={query.data} />;
  return (
    <StackScreen title={t('rules.edit')}>
      <QueryFallback query={query} />
    </StackScreen>
  );
}

function RuleEditor({ rule }: { readonly rule?: Rule }) {
  const { t } = useTranslation();
  // A refetch must not advance the version that the typed values are based on.
  const [original] = useState(rule);
  const [newId] = useState(randomUUID);
  const { party_name = '', party_tax_id = '', match_text = '', warning = '' } = original ?? {};
  const form = useSchemaForm(ruleSchema, { party_name, party_tax_id, match_text, warning });
  const leaveScreen = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  function completeChange(message: string) {
    leaveScreen();
    invalidateResources('rules', 'bank-movements');
    showToast(message);
  }

  const { submit, isSubmitting, error } = useSubmit(form, async (fields) => {
    if (original) {
      await api.put('/rules/{id}', {
        path: { id: original.id },
        body: { ...fields, expected_version: original.version },
      });
    } else {
      await api.post('/rules', { body: { ...fields, id: newId } });
    }
    completeChange(t('common.saved'));
  });

  async function deleteRule({ id, version }: Rule) {
    const isConfirmed = await requestConfirmation({
      title: t('rules.deletion.title'),
      message: t('rules.deletion.message'),
      confirmLabel: t('common.delete'),
      kind: 'destructive',
    });
    if (!isConfirmed) return;
    await api.delete('/rules/{id}', { path: { id }, query: { expected_version: version } });
    completeChange(t('rules.deletion.done'));
  }

  return (
    <StackScreen
      title={t(original ? 'rules.edit' : 'rules.new')}
      actions={
        original && (
          <IconButton
            icon={Trash}
            label={t('rules.deletion.action')}
            onPress={() => deleteRule(original)}
            className="-mr-2.5"
          />
        )
      }
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('common.save')}
            onPress={submit}
            isLoading={isSubmitting}
            requiresConnection
          />
        </>
      }>
      <TextField
        control={form.control}
        name="warning"
        label={t('rules.fields.warning')}
        hint={t('rules.fields.warningHint')}
        multiline
        autoCorrect
      />
      <PartyFields form={form} />
      <Section label={t('rules.sections.movement')}>
        <TextField
          control={form.control}
          name="match_text"
          label={t('rules.fields.matchText')}
          hint={t('rules.fields.matchTextHint')}
          autoCapitalize="none"
          returnKeyType="done"
          onChangeText={() => revalidateCondition(form)}
        />
      </Section>
    </StackScreen>
  );
}

function PartyFields({ form }: { readonly form: RuleForm }) {
  const { t } = useTranslation();
  const picker = useDisclosure();

  function copyContact({ name, tax_id }: Contact) {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('party_name', name, options);
    // All foreign customers share one placeholder tax ID, which `taxIdSchema` rejects.
    form.setValue('party_tax_id', taxIdSchema.safeParse(tax_id).data ?? '', options);
  }

  return (
    <Section
      label={t('rules.sections.party')}
      action={<TextButton label={t('rules.selectContact')} icon={Users} onPress={picker.open} />}>
      <View className="gap-4">
        <TextField
          control={form.control}
          name="party_name"
          label={t('rules.fields.partyName')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <TextField
          control={form.control}
          name="party_tax_id"
          label={t('rules.fields.partyTaxId')}
          hint={t('rules.fields.partyTaxIdHint')}
          inputMode="numeric"
          isMonospaced
          onChangeText={() => revalidateCondition(form)}
        />
      </View>
      <ContactPickerSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        title={t('rules.selectContact')}
        onSelect={copyContact}
      />
    </Section>
  );
}
