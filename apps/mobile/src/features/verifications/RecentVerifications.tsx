import { router } from 'expo-router';

import { RowGroup, Section, TextButton } from '@/components';
import { useTranslation } from '@/i18n';
import { useActiveBranch } from '@/session';

import { useVerificationList } from './queries';
import { openVerification } from './routes';
import { VerificationRow } from './VerificationRow';

const MAX_ROW_COUNT = 5;

/** Home's newest records of the active branch. Renders nothing until there is one. */
export function RecentVerifications() {
  const { t } = useTranslation();
  const { data: rows = [] } = useVerificationList({
    branch_id: useActiveBranch().id,
    status: undefined,
    search: '',
  });

  if (rows.length === 0) return null;
  return (
    <Section
      label={t('verifications.home.recent')}
      action={
        <TextButton
          label={t('common.all')}
          onPress={() => router.navigate('/verifications?status=all')}
        />
      }>
      <RowGroup>
        {rows.slice(0, MAX_ROW_COUNT).map((row) => (
          <VerificationRow key={row.id} row={row} onShowStatus={() => openVerification(row.id)} />
        ))}
      </RowGroup>
    </Section>
  );
}
