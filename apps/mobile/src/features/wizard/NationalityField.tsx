import { useState } from 'react';

import {
  OptionRow,
  RowGroup,
  SearchInput,
  SelectBox,
  Sheet,
  Text,
  useDisclosure,
} from '@/components';
import { getCountryName, searchCountries } from '@/features/identity';
import { useStringField } from '@/forms';
import { useTranslation } from '@/i18n';

import type { IdentityFormState } from './identitySchema';

const SUGGESTED_COUNTRIES = ['TUR', 'DEU', 'RUS', 'GBR', 'IRN', 'BGR'];

interface NationalityFieldProps {
  readonly control: IdentityFormState['control'];
  readonly label: string;
}

export function NationalityField({ control, label }: NationalityFieldProps) {
  const { t, language } = useTranslation();
  const { value, error, setValue } = useStringField({ control, name: 'nationality' });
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
        text={value === '' ? undefined : getCountryName(value, language)}
        error={error}
        onPress={openSheet}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={label}>
        <SearchInput placeholder={t('wizard.confirm.searchCountry')} onSearch={setSearch} />
        {codes.length === 0 ? (
          <Text color="textSecondary" className="py-6 text-center">
            {t('common.noResults.title')}
          </Text>
        ) : (
          <RowGroup>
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
