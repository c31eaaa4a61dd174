import type { ReactNode } from 'react';

import { QueryView, RowGroup, SkeletonRows, ValueRow } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { CheckRow } from './CheckRow';
import { useSealCheck } from './queries';

interface SealCheckViewProps {
  readonly id: string;
  /** A `CheckRow` to list after the seal's own checks. */
  readonly extraCheck?: ReactNode;
}

export function SealCheckView({ id, extraCheck }: SealCheckViewProps) {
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
            {extraCheck}
          </RowGroup>
        </>
      )}
    </QueryView>
  );
}
