import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ApiError } from '@/api';
import { Button, ErrorNotice, Section, StackScreen, Text } from '@/components';
import { useContact } from '@/features/contacts';
import { NotConnectedNotice } from '@/features/integrator';
import { useSubmit } from '@/forms';
import { useTranslation } from '@/i18n';

import { TotalLine } from '../cards/TotalLine';
import { getRequiredInvoiceKind } from '../documentTypes';
import { sumDecimals } from '../gold';
import type { DocumentForm, ValidDocument } from './documentSchema';
import { LineList } from './LineList';
import { computeTypedAmount } from './lineValues';
import { PartyFields } from './PartyFields';
import type { DocumentSetup } from './setup';
import { ShipmentFields } from './ShipmentFields';
import { TermsFields } from './TermsFields';
import { useInvoiceSplit } from './useInvoiceSplit';

const errorFields = {
  buyer_registered: 'invoice_type',
  buyer_not_registered: 'invoice_type',
} as const;

interface EditorStepProps {
  readonly title: string;
  readonly actions: ReactNode;
  readonly setup: DocumentSetup;
  readonly form: DocumentForm;
  readonly onPreview: (content: ValidDocument) => void;
  readonly onSaveDraft: (content: ValidDocument) => Promise<void>;
}

export function EditorStep({
  title,
  actions,
  setup,
  form,
  onPreview,
  onSaveDraft,
}: EditorStepProps) {
  const { t } = useTranslation();
  const { data: contact } = useContact(useWatch({ control: form.control, name: 'contact_id' }));
  const splitInvoice = useInvoiceSplit(setup.docType, form);

  const preview = useSubmit(
    form,
    async (content) => {
      const requiredKind = getRequiredInvoiceKind(contact);
      if (
        content.invoice_type !== 'auto' &&
        requiredKind &&
        content.invoice_type !== requiredKind
      ) {
        throw new ApiError(
          requiredKind === 'e_invoice' ? 'buyer_registered' : 'buyer_not_registered'
        );
      }
      const remainder = await splitInvoice(content);
      if (remainder) onPreview(remainder);
    },
    errorFields
  );
  const saving = useSubmit(form, async (content) => {
    const remainder = await splitInvoice(content);
    if (remainder) await onSaveDraft(remainder);
  });

  const footer = (
    <>
      <ErrorNotice error={saving.error ?? preview.error} />
      <InvalidFieldsNotice control={form.control} />
      {setup.docType !== 'dispatch' && <LinesTotal control={form.control} />}
      <View className="flex-row flex-wrap items-end gap-2">
        <Button
          label={t('documents.saveDraft')}
          variant="secondary"
          className="min-w-[45%] grow"
          onPress={saving.submit}
          isLoading={saving.isSubmitting}
          requiresConnection
        />
        <Button
          label={t('documents.preview')}
          className="min-w-[45%] grow"
          onPress={preview.submit}
          isDisabled={saving.isSubmitting}
        />
      </View>
    </>
  );

  return (
    <StackScreen title={title} backIcon="close" actions={actions} footer={footer}>
      {setup.docType !== 'expense_voucher' && <NotConnectedNotice />}
      <PartyFields setup={setup} form={form} contact={contact} />
      <Section label={t('documents.line.section')}>
        <LineList setup={setup} form={form} />
      </Section>
      {setup.docType === 'dispatch' && <ShipmentFields control={form.control} />}
      <TermsFields setup={setup} control={form.control} contact={contact} />
    </StackScreen>
  );
}

/** The form is longer than the screen, so the field that stopped a submit may be out of view. */
function InvalidFieldsNotice({ control }: Pick<DocumentForm, 'control'>) {
  const { t } = useTranslation();
  const { errors, isSubmitted } = useFormState({ control });
  if (!isSubmitted || Object.keys(errors).length === 0) return null;
  return (
    <Text variant="caption" color="error" className="text-center">
      {t('documents.invalidFields')}
    </Text>
  );
}

/** Hidden for one line, whose own card shows the same amount. */
function LinesTotal({ control }: Pick<DocumentForm, 'control'>) {
  const { t } = useTranslation();
  const lines = useWatch({ control, name: 'lines' });
  if (lines.length < 2) return null;
  return (
    <TotalLine
      label={t('documents.line.count', { count: lines.length })}
      amount={sumDecimals(lines.map(computeTypedAmount))}
    />
  );
}
