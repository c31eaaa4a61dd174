import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { View } from 'react-native';

import type { Identity, IdentityField } from '@/api';
import { Icon, Tag, ValueRow } from '@/components';
import { formatDate, formatPhone } from '@/format';
import { useTranslation, type Translator } from '@/i18n';

import { getCountryName } from './countries';
import { getFieldLabel } from './labels';

const MONOSPACED_FIELDS: readonly IdentityField[] = [
  'national_id',
  'birth_date',
  'doc_no',
  'doc_expiry',
];

/** Returns the label and display value of each of `fields` that the document has. */
export function listFieldValues(
  identity: Identity,
  fields: readonly IdentityField[],
  { t, language }: Translator
) {
  const values = {
    ...identity,
    birth_date: formatDate(identity.birth_date),
    doc_expiry: identity.doc_expiry && formatDate(identity.doc_expiry),
    nationality: identity.nationality && getCountryName(identity.nationality, language),
  };
  return fields.flatMap((field) => {
    const value = values[field];
    if (value === undefined) return [];
    return {
      label: getFieldLabel(field, identity.document_type, t),
      value,
      isMonospaced: MONOSPACED_FIELDS.includes(field),
    };
  });
}

interface PhoneRowProps {
  readonly phone: string | undefined;
  readonly isVerified: boolean;
}

export function PhoneRow({ phone, isVerified }: PhoneRowProps) {
  const { t } = useTranslation();
  const label = t('identity.items.phone');
  if (phone === undefined) return <ValueRow label={label} value={undefined} />;
  return (
    <View>
      <ValueRow
        label={label}
        value={formatPhone(phone)}
        isMonospaced
        trailing={
          isVerified && (
            <View role="img" aria-label={t('identity.phoneVerified')}>
              <Icon icon={BadgeCheck} size={18} color="success" />
            </View>
          )
        }
      />
      {!isVerified && (
        <View className="-mt-2 items-end px-4 pb-3">
          <Tag label={t('identity.phoneNotVerified')} tone="warning" />
        </View>
      )}
    </View>
  );
}
