import { QueryView, RowGroup, SkeletonRows, ValueRow } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { CheckRow } from './CheckRow';
import { useSealCheck } from './queries';

export function SealCheckView({ id }: { readonly id: string }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const query = useSealCheck(id);
  return (
    <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
      {(check) => (
        <>
          <RowGroup>
            <ValueRow label={t('verifications.seal.sealedBy')} value={check.sealed_by_name} />
            <ValueRow
              label={t('verifications.seal.sealedAt')}
              value={formatDateTime(check.sealed_at)}
            />
          </RowGroup>
          <RowGroup>
            <CheckRow
              tone={check.signature_valid ? 'success' : 'error'}
              label={t(
                check.signature_valid
                  ? 'verifications.seal.signatureValid'
                  : 'verifications.seal.signatureInvalid'
              )}
            />
            <CheckRow
              tone={check.record_intact ? 'success' : 'error'}
              label={t(
                check.record_intact
                  ? 'verifications.seal.recordIntact'
                  : 'verifications.seal.recordAltered'
              )}
            />
          </RowGroup>
        </>
      )}
    </QueryView>
  );
}
