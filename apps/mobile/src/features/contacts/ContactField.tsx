import type { FieldValues } from 'react-hook-form';

import { SelectBox, useDisclosure, type FieldFrameProps } from '@/components';
import { useStringField, type FieldBinding } from '@/forms';
import { useTranslation } from '@/i18n';

import { ContactPickerSheet, type ContactPickerSheetProps } from './ContactPickerSheet';
import { useContact } from './queries';

type ContactFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<FieldFrameProps, 'error'> &
  Partial<Pick<ContactPickerSheetProps, 'suggestion' | 'onSelect'>>;

/** A form field for a contact ID. */
export function ContactField<Values extends FieldValues, Output>({
  control,
  name,
  suggestion,
  onSelect,
  ...frameProps
}: ContactFieldProps<Values, Output>) {
  const { t, translateError } = useTranslation();
  const { value, error, setValue } = useStringField({ control, name });
  const query = useContact(value);
  const sheet = useDisclosure();

  return (
    <>
      <SelectBox
        {...frameProps}
        text={query.data?.name}
        placeholder={t(query.isLoading ? 'common.loading' : 'contacts.select')}
        error={query.isLoadingError ? translateError(query.error) : error}
        onPress={sheet.open}
      />
      <ContactPickerSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={frameProps.label}
        selectedId={value}
        suggestion={suggestion}
        onSelect={(contact) => {
          setValue(contact.id);
          onSelect?.(contact);
        }}
      />
    </>
  );
}
