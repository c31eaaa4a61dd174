import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import type { IdentityDocumentType, IdentityField } from '@/api';
import { Icon, Text } from '@/components';
import { FieldCrop, type DocumentScan } from '@/features/cardScan';
import { CountryField, getFieldLabel } from '@/features/identity';
import { DateField, TextField } from '@/forms';
import { useTranslation } from '@/i18n';

import { DOCUMENT_FIELDS, OCR_FIELD_NAMES, type IdentityFormState } from './identitySchema';

const NATIONAL_ID_LENGTH = 11;

interface FieldProps {
  readonly form: IdentityFormState;
  readonly name: IdentityField;
  readonly documentType: IdentityDocumentType;
}

/** One field. If OCR could not confirm it, it is highlighted beside its part of the photo. */
export function IdentityInput({
  scan,
  ...fieldProps
}: FieldProps & { readonly scan: DocumentScan | undefined }) {
  const { t } = useTranslation();
  const ocrName = OCR_FIELD_NAMES[fieldProps.name];
  if (!ocrName || !scan?.document.uncertainFields.includes(ocrName))
    return <FieldInput {...fieldProps} />;

  const hasValue = scan.document.fields[ocrName] !== undefined;
  return (
    <View className="gap-2 rounded-tile border border-warning bg-surface p-3">
      <View className="flex-row items-center gap-1.5">
        <Icon icon={TriangleAlert} size={15} color="warning" />
        <Text variant="caption" weight="medium" color="warning" className="flex-1">
          {t(hasValue ? 'wizard.confirm.uncertain' : 'wizard.confirm.unread')}
        </Text>
      </View>
      <FieldCrop scan={scan} field={ocrName} />
      <FieldInput {...fieldProps} />
    </View>
  );
}

function FieldInput({ form, name, documentType }: FieldProps) {
  const { t } = useTranslation();
  const label = getFieldLabel(name, documentType, t);
  const isLastField = name === DOCUMENT_FIELDS[documentType].at(-1);
  const inputProps = {
    control: form.control,
    name,
    label,
    autoCapitalize: 'characters',
    autoComplete: 'off',
    autoCorrect: false,
    ...(isLastField && ({ returnKeyType: 'done' } as const)),
  } as const;

  switch (name) {
    case 'national_id':
      return (
        <TextField
          {...inputProps}
          inputMode="numeric"
          isMonospaced
          maskText={(text) => text.replace(/\s/g, '')}
          onChangeText={(text) => {
            if (text.length >= NATIONAL_ID_LENGTH) void form.trigger(name);
          }}
        />
      );
    case 'birth_date':
    case 'doc_expiry':
      return <DateField {...inputProps} />;
    case 'nationality':
      return <CountryField control={form.control} name={name} label={label} />;
    default:
      return <TextField {...inputProps} isMonospaced={name === 'doc_no'} />;
  }
}
