import Link from 'lucide-react-native/icons/link';
import ScanLine from 'lucide-react-native/icons/scan-line';

import type { ContactIdentification, VerificationListItem } from '@/api';
import {
  NavigationRow,
  QueryView,
  Row,
  RowGroup,
  Section,
  Sheet,
  SkeletonRows,
  useDisclosure,
} from '@/components';
import { formatFullName } from '@/features/identity';
import { openVerification, VerificationSearch } from '@/features/verifications';
import { formatDate } from '@/format';
import { useTranslation } from '@/i18n';

import { BeneficialOwnersSection } from './BeneficialOwnersSection';
import { linkVerification, useIdentification } from './queries';
import { startVerification } from './startVerification';
import { stateAppearances } from './states';

/** A contact's verification and, for a company, its beneficial owners. */
export function IdentificationSections({ contactId }: { readonly contactId: string }) {
  const query = useIdentification(contactId);
  if (!query.data && query.fetchStatus === 'paused') return null;
  return (
    <QueryView query={query} skeleton={<SkeletonRows rowCount={1} />}>
      {(identification) => (
        <>
          <VerificationSection contactId={contactId} identification={identification} />
          {identification.kind === 'company' && (
            <BeneficialOwnersSection
              contactId={contactId}
              owners={identification.beneficial_owners}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

interface VerificationSectionProps {
  readonly contactId: string;
  readonly identification: ContactIdentification;
}

function VerificationSection({ contactId, identification }: VerificationSectionProps) {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const { kind, state, verification } = identification;
  const stateLabel = t(`compliance.states.${state}`);

  async function selectRecord({ id }: VerificationListItem) {
    await linkVerification(contactId, id);
    picker.close();
  }

  return (
    <Section
      label={t(kind === 'company' ? 'compliance.representative' : 'verifications.detailTitle')}>
      <RowGroup>
        {verification && (
          <NavigationRow
            {...stateAppearances[state]}
            title={formatFullName(verification)}
            subtitle={`${stateLabel} · ${formatDate(verification.created_at)}`}
            onPress={() => openVerification(verification.id)}
          />
        )}
        {!verification && state !== 'unverified' && (
          <Row
            {...stateAppearances[state]}
            title={stateLabel}
            subtitle={t('compliance.inOtherBranch')}
          />
        )}
        {state !== 'verified' && (
          <NavigationRow
            icon={ScanLine}
            tone="accent"
            title={t('compliance.threshold.action')}
            onPress={() => startVerification(contactId, identification)}
          />
        )}
        {kind !== 'person' && (
          <NavigationRow icon={Link} title={t('compliance.chooseRecord')} onPress={picker.open} />
        )}
      </RowGroup>
      <Sheet isOpen={picker.isOpen} onClose={picker.close} title={t('compliance.chooseRecord')}>
        <VerificationSearch selectedId={verification?.id} onSelect={selectRecord} />
      </Sheet>
    </Section>
  );
}
