import { useLocalSearchParams } from 'expo-router';

import type { Verification } from '@/api';
import { Button, QueryView, StackScreen } from '@/components';
import { useTranslation } from '@/i18n';
import { useIsManager } from '@/session';

import { DetailHeader } from './DetailHeader';
import { DetailMenu } from './DetailMenu';
import { CustomerRows, OriginSection } from './DetailRows';
import { useVerification } from './queries';
import { RecordImages } from './RecordImages';
import { detailNotices, detailSections } from './registry';
import { openVerificationEditor } from './routes';
import { SealButton } from './SealButton';
import { SealSection } from './SealSection';

export function VerificationDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isManager = useIsManager();
  const query = useVerification(id);
  const currentRecord = query.error ? undefined : query.data;
  const blocks = [
    DetailHeader,
    ...detailNotices,
    CustomerRows,
    RecordImages,
    SealSection,
    ...detailSections,
    OriginSection,
  ];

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
      actions={currentRecord && <DetailMenu verification={currentRecord} />}
      footer={currentRecord && renderPrimaryAction(currentRecord)}
      onRefresh={query.refetch}>
      <QueryView query={query}>
        {(verification) =>
          blocks.map((Block, index) => <Block key={index} verification={verification} />)
        }
      </QueryView>
    </StackScreen>
  );
}
