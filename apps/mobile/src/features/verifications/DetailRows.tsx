import type { Verification } from '@/api';
import { RowGroup, Section, ValueRow } from '@/components';
import { getFieldLabel, listFieldValues, PhoneRow } from '@/features/identity';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';
import { useProfile } from '@/session';

interface RowsProps {
  readonly verification: Verification;
}

export function CustomerRows({ verification }: RowsProps) {
  const translator = useTranslation();
  const { t } = translator;
  const { identity, phone, occupation, address, form } = verification.fields;
  return (
    <RowGroup>
      {listFieldValues(
        identity,
        ['nationality', 'birth_date', 'birthplace', 'doc_no', 'doc_expiry'],
        translator
      ).map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
      <PhoneRow phone={phone} isVerified={verification.phone_verified_at !== undefined} />
      <ValueRow label={t('identity.items.occupation')} value={occupation} />
      <ValueRow label={t('identity.items.address')} value={address} />
      {form?.acts_for_third_party && (
        <ValueRow label={t('verifications.actsFor')} value={form.third_party_name} />
      )}
    </RowGroup>
  );
}

export function OriginSection({ verification }: RowsProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const branch = useProfile().branches.find(({ id }) => id === verification.branch_id);
  const { typed_fields = [], document_type } = verification.fields.identity;
  return (
    <Section label={t('verifications.origin.title')}>
      <RowGroup>
        <ValueRow
          label={t('verifications.origin.createdAt')}
          value={formatDateTime(verification.created_at)}
        />
        <ValueRow
          label={t('verifications.origin.createdBy')}
          value={verification.created_by_name}
        />
        <ValueRow label={t('common.branch')} value={branch?.name} />
        {typed_fields.length > 0 && (
          <ValueRow
            label={t('verifications.origin.typedFields')}
            value={typed_fields.map((name) => getFieldLabel(name, document_type, t)).join(', ')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
