import Landmark from 'lucide-react-native/icons/landmark';
import { View } from 'react-native';

import type { Contact } from '@/api';
import { Notice } from '@/components';
import { ContactField, PaymentMethodField, RegistrationCheck } from '@/features/contacts';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';
import { BranchField } from '@/session';

import type { DocumentForm } from './documentSchema';
import type { DocumentSetup } from './setup';
import { useColumnClassName } from './useColumnClassName';

const addressKeys = ['address', 'district', 'city'] as const;

interface PartyFieldsProps {
  readonly setup: DocumentSetup;
  readonly form: DocumentForm;
  readonly contact: Contact | undefined;
}

export function PartyFields({ setup: { docType, movement }, form, contact }: PartyFieldsProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const columnClassName = useColumnClassName();

  /** Replaces only what is empty or came from the previous contact. */
  function copyDeliveryAddress(selected: Contact) {
    for (const key of addressKeys) {
      const name = `shipment.${key}` as const;
      if (['', contact?.[key]].includes(form.getValues(name))) {
        form.setValue(name, selected[key] ?? '', { shouldValidate: selected[key] !== undefined });
      }
    }
  }

  function applyContact(selected: Contact) {
    // That error described the previous contact's registration.
    form.clearErrors('invoice_type');
    if (docType === 'dispatch') copyDeliveryAddress(selected);
  }

  return (
    <>
      {movement?.amount !== undefined && (
        <Notice
          tone="accent"
          icon={Landmark}
          title={t('documents.fromMovement')}
          message={[movement.counterparty?.name, formatMoney(movement.amount)]
            .filter(Boolean)
            .join(' · ')}
        />
      )}
      <View className="gap-2">
        <ContactField
          control={form.control}
          name="contact_id"
          label={t(`documents.types.${docType}.party`)}
          suggestion={movement?.counterparty}
          onSelect={applyContact}
        />
        {docType === 'invoice' && contact && <RegistrationCheck contact={contact} />}
      </View>
      <View className="flex-row flex-wrap gap-x-2 gap-y-4">
        <BranchField
          control={form.control}
          name="branch_id"
          isDisabled={movement !== undefined}
          className={columnClassName}
        />
        {docType !== 'dispatch' && (
          <PaymentMethodField
            control={form.control}
            name="payment_method"
            className={columnClassName}
          />
        )}
      </View>
    </>
  );
}
