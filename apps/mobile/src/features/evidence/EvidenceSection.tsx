import { router } from 'expo-router';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileCheck from 'lucide-react-native/icons/file-check';
import ScrollText from 'lucide-react-native/icons/scroll-text';

import type { Verification } from '@/api';
import { NavigationRow, RowGroup, Section } from '@/components';
import { formatFullName } from '@/features/identity';
import { useTranslation } from '@/i18n';
import { useIsManager } from '@/session';

import { SharePdfRow } from './SharePdfRow';

export function EvidenceSection({ verification }: { readonly verification: Verification }) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const params = {
    verificationId: verification.id,
    name: formatFullName(verification.fields.identity),
  };

  return (
    <Section label={t('evidence.title')}>
      <RowGroup>
        <SharePdfRow
          kind="evidence"
          verificationId={verification.id}
          icon={FileCheck}
          title={t('evidence.share')}
          subtitle={t('evidence.shareHint')}
        />
        {isManager && (
          <NavigationRow
            icon={FileArchive}
            title={t('evidence.inspection.title')}
            subtitle={t('evidence.inspection.personHint')}
            onPress={() => router.navigate({ pathname: '/inspection', params })}
          />
        )}
        {isManager && (
          <NavigationRow
            icon={ScrollText}
            title={t('audit.recordHistory')}
            subtitle={t('audit.recordHistoryHint')}
            onPress={() =>
              router.navigate({ pathname: '/audit-log', params: { subjectId: verification.id } })
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
