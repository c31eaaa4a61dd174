import Nfc from 'lucide-react-native/icons/nfc';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ChipCheck, ChipOutcome, Verification } from '@/api';
import { Notice, Row, RowGroup, Tag } from '@/components';
import { CheckRow } from '@/features/verifications';
import { useTranslation } from '@/i18n';

const outcomeTones = {
  authentic: 'success',
  presence_unproven: 'warning',
  unknown_issuer: 'warning',
  failed: 'error',
} as const satisfies Record<ChipOutcome, string>;

interface DetailProps {
  readonly verification: Verification;
}

export function OutcomeNotice({ check: { outcome, finding } }: { readonly check: ChipCheck }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone={outcomeTones[outcome]}
      title={t(`chip.outcomes.${outcome}`)}
      message={t(`chip.findings.${finding}`)}
    />
  );
}

export function ChipCheckRow({ outcome }: { readonly outcome: ChipOutcome }) {
  const { t } = useTranslation();
  return <CheckRow tone={outcomeTones[outcome]} label={t(`chip.outcomes.${outcome}`)} />;
}

export function ChipTag({ verification: { chip } }: DetailProps) {
  const { t } = useTranslation();
  if (!chip) return null;
  return (
    <Tag
      icon={chip.outcome === 'authentic' ? Nfc : TriangleAlert}
      tone={outcomeTones[chip.outcome]}
      label={t(`chip.tags.${chip.outcome}`)}
    />
  );
}

/** Explains, above a record's fields, why its chip is not proven authentic. */
export function ChipNotice({ verification: { chip } }: DetailProps) {
  return chip && chip.outcome !== 'authentic' ? <OutcomeNotice check={chip} /> : null;
}

/** Explains, below a record's seal, what an authentic chip proves. */
export function ChipSection({ verification: { chip } }: DetailProps) {
  const { t } = useTranslation();
  if (chip?.outcome !== 'authentic') return null;
  return (
    <RowGroup>
      <Row
        icon={Nfc}
        tone="success"
        title={t('chip.outcomes.authentic')}
        subtitle={t('chip.findings.verified')}
      />
    </RowGroup>
  );
}
