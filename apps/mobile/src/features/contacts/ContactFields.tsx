import { View } from 'react-native';

import { PhoneField, TextField } from '@/forms';
import { useTranslation } from '@/i18n';

import type { ContactForm } from './schema';

type ContactFieldsProps = Pick<ContactForm, 'control'>;

export function RequiredContactFields({ control }: ContactFieldsProps) {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('contacts.fields.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="tax_id"
        label={t('contacts.fields.taxId')}
        hint={t('contacts.fields.taxIdHint')}
        inputMode="numeric"
        autoComplete="off"
        isMonospaced
      />
    </>
  );
}

/** Autofill is off because it would offer the user's own details, not the customer's. */
export function OptionalContactFields({ control }: ContactFieldsProps) {
  const { t } = useTranslation();
  const textProps = { control, autoCapitalize: 'words', autoComplete: 'off' } as const;

  return (
    <>
      <PhoneField control={control} name="phone" label={t('contacts.fields.phone')} />
      <TextField
        {...textProps}
        name="email"
        label={t('contacts.fields.email')}
        inputMode="email"
        autoCapitalize="none"
      />
      <TextField {...textProps} name="tax_office" label={t('contacts.fields.taxOffice')} />
      <TextField {...textProps} name="address" label={t('contacts.fields.address')} multiline />
      <View className="flex-row gap-3">
        <TextField
          {...textProps}
          name="district"
          label={t('contacts.fields.district')}
          className="flex-1"
        />
        <TextField
          {...textProps}
          name="city"
          label={t('contacts.fields.city')}
          returnKeyType="done"
          className="flex-1"
        />
      </View>
    </>
  );
}
