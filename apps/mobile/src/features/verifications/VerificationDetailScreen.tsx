import { useLocalSearchParams } from 'expo-router';

import type { Verification } from '@/api';
import { Button, QueryView, StackScreen, Tag } from '@/components';
import { ChipNotice, ChipSection } from '@/features/chip';
import { VerificationContactRow } from '@/features/contacts';
import { EvidenceSection } from '@/features/evidence';
import { PrivacySection } from '@/features/privacy';
import { ScreeningNotice, ScreeningSection } from '@/features/sanctions';
import { useTranslation } from '@/i18n';
import { useIsManager } from '@/session';

import { DetailHeader } from './DetailHeader';
import { DetailMenu } from './DetailMenu';
import { CustomerRows, OriginSection } from './DetailRows';
import { DetailSkeleton } from './DetailSkeleton';
import { useVerification } from './queries';
import { RecordImages } from './RecordImages';
import { openVerificationEditor } from './routes';
import { SealButton } from './SealButton';
import { SealSection } from './SealSection';
import { statusTiles } from './status';

export function VerificationDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isManager = useIsManager();
  const query = useVerification(id);
  const currentRecord = query.error ? undefined : query.data;

  function renderHeaderAction(verification: Verification) {
    if (verification.status !== 'sealed') return <DetailMenu verification={verification} />;
    return <Tag {...statusTiles.sealed} label={t('verifications.statuses.sealed')} />;
  }

  function renderPrimaryAction(verification: Verification) {
    const [firstMissingItem] = verification.missing;
    if (verification.status === 'draft' && firstMissingItem) {
      return (
        <Button
          label={t('verifications.completeRecord')}
          onPress={() => openVerificationEditor(id, firstMissingItem)}
          requiresConnection
        />
      );
    }
    return (
      verification.status === 'pending_seal' &&
      isManager && <SealButton verification={verification} />
    );
  }

  return (
    <StackScreen
      title={t('verifications.detailTitle')}
      actions={currentRecord && renderHeaderAction(currentRecord)}
      footer={currentRecord && renderPrimaryAction(currentRecord)}
      onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(verification) => (
          <>
            <DetailHeader verification={verification} />
            <ChipNotice verification={verification} />
            <ScreeningNotice verification={verification} />
            <CustomerRows verification={verification} />
            <RecordImages verification={verification} />
            <SealSection verification={verification} />
            <ChipSection verification={verification} />
            <ScreeningSection verification={verification} />
            <VerificationContactRow verification={verification} />
            <EvidenceSection verification={verification} />
            <PrivacySection verification={verification} />
            <OriginSection verification={verification} />
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
