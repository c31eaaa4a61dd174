import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import {
  OptionRow,
  RowGroup,
  SearchInput,
  SelectBox,
  Sheet,
  Text,
  useDisclosure,
} from '@/components';
import { useStringField, type FieldBinding } from '@/forms';
import { useTranslation } from '@/i18n';

import { getCountryName, searchCountries } from './countries';

const SUGGESTED_COUNTRIES = ['TUR', 'DEU', 'RUS', 'GBR', 'IRN', 'BGR'];

interface CountryFieldProps<Values extends FieldValues, Output> extends FieldBinding<
  Values,
  Output
> {
  readonly label: string;
  /** Adds an option with this label that clears the field. */
  readonly emptyLabel?: string;
}

/** Holds an ISO 3166-1 alpha-3 code. */
export function CountryField<Values extends FieldValues, Output>({
  label,
  emptyLabel,
  ...binding
}: CountryFieldProps<Values, Output>) {
  const { t, language } = useTranslation();
  const { value, error, setValue } = useStringField(binding);
  const sheet = useDisclosure();
  const [search, setSearch] = useState('');
  const codes = search === '' ? SUGGESTED_COUNTRIES : searchCountries(search);

  function openSheet() {
    setSearch('');
    sheet.open();
  }

  function selectCountry(code: string) {
    setValue(code);
    sheet.close();
  }

  return (
    <>
      <SelectBox
        label={label}
        text={value === '' ? emptyLabel : getCountryName(value, language)}
        error={error}
        onPress={openSheet}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={label}>
        <SearchInput placeholder={t('identity.searchCountry')} onSearch={setSearch} />
        {codes.length === 0 ? (
          <Text color="textSecondary" className="py-6 text-center">
            {t('common.noResults.title')}
          </Text>
        ) : (
          <RowGroup>
            {emptyLabel !== undefined && search === '' && (
              <OptionRow
                title={emptyLabel}
                isSelected={value === ''}
                onPress={() => selectCountry('')}
              />
            )}
            {codes.map((code) => (
              <OptionRow
                key={code}
                title={getCountryName(code, language)}
                isSelected={code === value}
                onPress={() => selectCountry(code)}
              />
            ))}
          </RowGroup>
        )}
      </Sheet>
    </>
  );
}
