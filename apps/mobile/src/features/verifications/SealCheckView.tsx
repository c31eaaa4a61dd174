import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SealCheck } from '@/api';
import { InlineQueryFallback, QueryView, RowGroup, SkeletonRows, ValueRow } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { CheckRow } from './CheckRow';
import { useSealCheck } from './queries';

interface SealCheckViewProps {
  readonly id: string;
  /** A `CheckRow` to list after the seal's own checks. */
  readonly extraCheck?: ReactNode;
}

/** The sealer and the checks as two groups, for a sheet. */
export function SealCheckView({ id, extraCheck }: SealCheckViewProps) {
  const query = useSealCheck(id);

  return (
    <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
      {(check) => (
        <>
          <RowGroup>
            <SealerRows check={check} />
          </RowGroup>
          <RowGroup>
            <OutcomeRows check={check} />
            {extraCheck}
          </RowGroup>
        </>
      )}
    </QueryView>
  );
}

/** The sealer and the checks as rows of an enclosing `RowGroup`. */
export function SealCheckRows({ id }: { readonly id: string }) {
  const query = useSealCheck(id);

  if (!query.isSuccess) {
    return (
      <View className="p-3">
        <InlineQueryFallback query={query} rowCount={2} />
      </View>
    );
  }
  return (
    <RowGroup isNested>
      <SealerRows check={query.data} />
      <OutcomeRows check={query.data} />
    </RowGroup>
  );
}

function SealerRows({ check }: { readonly check: SealCheck }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();

  return (
    <RowGroup isNested>
      <ValueRow label={t('verifications.seal.sealedBy')} value={check.sealed_by_name} />
      <ValueRow label={t('verifications.seal.sealedAt')} value={formatDateTime(check.sealed_at)} />
    </RowGroup>
  );
}

function OutcomeRows({ check }: { readonly check: SealCheck }) {
  const { t } = useTranslation();

  return (
    <RowGroup isNested>
      {check.signature_valid ? (
        <CheckRow tone="success" label={t('verifications.seal.signatureValid')} />
      ) : (
        <CheckRow tone="error" label={t('verifications.seal.signatureInvalid')} />
      )}
      {check.record_intact ? (
        <CheckRow tone="success" label={t('verifications.seal.recordIntact')} />
      ) : (
        <CheckRow tone="error" label={t('verifications.seal.recordAltered')} />
      )}
    </RowGroup>
  );
}
