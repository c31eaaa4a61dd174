import { useIsOnline, type SanctionsSearchKind } from '@/api';
import { CountryField } from '@/features/identity';
import { TextField, type SchemaForm } from '@/forms';
import { useTranslation } from '@/i18n';

import type { searchSchema } from './schema';

interface SearchFieldsProps {
  readonly kind: SanctionsSearchKind;
  readonly form: SchemaForm<typeof searchSchema>;
  readonly onSubmit: () => void;
}

/** A name or a number is required, so typing the number validates the name again. */
export function SearchFields({ kind, form: { control, trigger }, onSubmit }: SearchFieldsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const inputProps = {
    control,
    autoComplete: 'off',
    autoCorrect: false,
    returnKeyType: 'search',
    onSubmitEditing: isOnline ? onSubmit : undefined,
  } as const;
  const textProps = { ...inputProps, autoCapitalize: 'words' } as const;
  const numberProps = { ...inputProps, autoCapitalize: 'characters', isMonospaced: true } as const;
  const countryField = (
    <CountryField
      control={control}
      name="terms.country"
      label={t('sanctions.search.country')}
      emptyLabel={t('sanctions.search.anyCountry')}
    />
  );

  switch (kind) {
    case 'person':
      return (
        <>
          <TextField {...textProps} name="terms.name" label={t('sanctions.search.name')} />
          <TextField
            {...numberProps}
            name="terms.id_number"
            onChangeText={() => void trigger('terms.name')}
            label={t('sanctions.search.idNumber')}
          />
        </>
      );
    case 'company':
      return (
        <>
          <TextField
            {...textProps}
            name="terms.trade_name"
            label={t('sanctions.search.tradeName')}
          />
          <TextField
            {...numberProps}
            name="terms.registry_number"
            onChangeText={() => void trigger('terms.trade_name')}
            label={t('sanctions.search.registryNumber')}
          />
          {countryField}
        </>
      );
    case 'address':
      return (
        <>
          <TextField {...textProps} name="terms.address" label={t('sanctions.search.address')} />
          {countryField}
        </>
      );
  }
}
