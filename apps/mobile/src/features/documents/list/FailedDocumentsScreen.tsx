import CircleCheck from 'lucide-react-native/icons/circle-check';

import { PagedList, StackScreen } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';
import { BranchChip, useActiveBranch } from '@/session';

import { useDocuments } from '../queries';
import { DocumentRow } from './DocumentRow';

export function FailedDocumentsScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const branchId = useActiveBranch().id;
  const query = useDocuments({ branch_id: branchId, status: 'failed' });

  return (
    <StackScreen title={t('documents.failed.title')} layout="fill" actions={<BranchChip />}>
      <PagedList
        query={query}
        items={query.data}
        renderRow={(item) => <DocumentRow item={item} />}
        getSectionLabel={(item) => formatDay(item.edited_at)}
        filterKey={branchId}
        emptyState={{
          icon: CircleCheck,
          tone: 'success',
          title: t('documents.failed.emptyTitle'),
          message: t('documents.failed.emptyMessage'),
        }}
      />
    </StackScreen>
  );
}
