import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import type { Identity, IdentityDocumentType } from '@/api';
import { Button, ErrorNotice, StepHeading, Text } from '@/components';
import type { DocumentScan } from '@/features/cardScan';
import { getFieldLabel, isDocumentExpired } from '@/features/identity';
import { parseDate } from '@/format';
import { SelectField, useSchemaForm, useSubmit } from '@/forms';
import { useTranslation } from '@/i18n';
import { confirmDiscard } from '@/navigation';
import { useIsManager } from '@/session';

import type { Draft } from './draft';
import { ExpiredCardNotice } from './ExpiredCardNotice';
import { IdentityInput } from './IdentityInput';
import {
  convertScannedDocument,
  DOCUMENT_FIELDS,
  formatFormValues,
  identitySchema,
  listTypedFields,
} from './identitySchema';
import type { StepNavigation } from './steps';
import { StepScreen } from './StepScreen';

const DOCUMENT_TYPES = Object.keys(DOCUMENT_FIELDS) as IdentityDocumentType[];

interface IdentityFormProps {
  readonly draft: Draft;
  readonly scan: DocumentScan | undefined;
  readonly navigation: StepNavigation;
  readonly onReadAgain: () => void;
  readonly onConfirm: (identity: Identity) => Promise<void>;
}

/** Lets the user confirm, correct or type the fields of a document. */
export function IdentityForm({
  draft,
  scan,
  navigation,
  onReadAgain,
  onConfirm,
}: IdentityFormProps) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const source = scan ? convertScannedDocument(scan.document) : (draft.fields.identity ?? {});
  const form = useSchemaForm(identitySchema, formatFormValues(source));
  const { control, clearErrors } = form;
  const { errors, isDirty } = useFormState({ control });
  const [documentType, expiryText] = useWatch({ control, name: ['document_type', 'doc_expiry'] });
  const { submit, error } = useSubmit(form, (identity) =>
    onConfirm({ ...identity, typed_fields: listTypedFields(source, identity) })
  );

  const fieldNames = DOCUMENT_FIELDS[documentType];
  const invalidLabels = fieldNames
    .filter((name) => name in errors)
    .map((name) => getFieldLabel(name, documentType, t));
  const hasFieldError = invalidLabels.length > 0;
  const isExpired =
    fieldNames.includes('doc_expiry') && isDocumentExpired(parseDate(expiryText), draft.capturedAt);

  // An error from another document type's rules would keep Next disabled.
  useEffect(() => clearErrors(), [documentType, clearErrors]);

  async function readAgain() {
    if (!isDirty || (await confirmDiscard())) onReadAgain();
  }

  return (
    <StepScreen
      {...navigation}
      hasChanges={isDirty || scan !== undefined}
      footer={
        <>
          <ErrorNotice error={error} />
          {isExpired && <ExpiredCardNotice />}
          {/* The field that disables Next may be scrolled out of view. */}
          {hasFieldError && (
            <Text variant="caption" color="textSecondary" numberOfLines={1} className="text-center">
              {t('wizard.confirm.invalidFields', { fields: invalidLabels.join(', ') })}
            </Text>
          )}
          <Button
            label={t('common.next')}
            onPress={submit}
            isDisabled={hasFieldError || (isExpired && !isManager)}
          />
        </>
      }>
      <StepHeading
        title={t(scan ? 'wizard.confirm.title' : 'wizard.confirm.typingTitle')}
        message={t(scan ? 'wizard.confirm.message' : 'wizard.confirm.typingMessage')}
      />
      <SelectField
        control={control}
        name="document_type"
        label={t('identity.documentType')}
        options={DOCUMENT_TYPES.map((value) => ({
          value,
          label: t(`identity.documentTypes.${value}`),
        }))}
      />
      {fieldNames.map((name) => (
        <IdentityInput key={name} form={form} name={name} documentType={documentType} scan={scan} />
      ))}
      <Button
        label={t('wizard.confirm.readAgain')}
        icon={RefreshCw}
        variant="plain"
        size="small"
        onPress={readAgain}
      />
    </StepScreen>
  );
}
