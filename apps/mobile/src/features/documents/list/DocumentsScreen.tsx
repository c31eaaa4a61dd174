import { router } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { DocumentType } from '@/api';
import {
  ActionSheet,
  FilterChips,
  IconButton,
  Notice,
  PagedList,
  TabScreen,
  useDisclosure,
} from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';
import { BranchSearchInput, useActiveBranch } from '@/session';

import { documentTypes } from '../documentTypes';
import { startBulkInvoice } from '../navigation';
import { useDocuments, useFailedCount } from '../queries';
import { DocumentRow } from './DocumentRow';
import { typeIcons } from './typeIcons';

function startDocument(docType: DocumentType): void {
  router.navigate({ pathname: '/documents/new', params: { doc_type: docType } });
}

export function DocumentsScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const [docType, setDocType] = useState<DocumentType>('invoice');
  const [search, setSearch] = useState('');
  const branchId = useActiveBranch().id;
  const filters = { branch_id: branchId, doc_type: docType, search };
  const query = useDocuments(filters);
  const failedCount = useFailedCount(branchId) ?? 0;
  const menu = useDisclosure();

  const toolbar = (
    <>
      <BranchSearchInput placeholder={t('documents.searchPlaceholder')} onSearch={setSearch} />
      <FilterChips
        options={documentTypes.map((value) => ({
          value,
          label: t(`documents.types.${value}.tab`),
        }))}
        value={docType}
        onChange={setDocType}
      />
    </>
  );
  const failureNotice = failedCount > 0 && (
    <Notice
      tone="error"
      message={t('documents.failed.count', { count: failedCount })}
      action={{
        label: t('documents.failed.review'),
        onPress: () => router.navigate('/documents/failed'),
      }}
    />
  );

  return (
    <TabScreen
      title={t('documents.title')}
      layout="fill"
      toolbar={toolbar}
      actions={
        <IconButton icon={Plus} variant="primary" label={t('documents.new')} onPress={menu.open} />
      }>
      <PagedList
        query={query}
        // While another tab loads, the query still holds the previous tab's rows.
        items={query.data?.filter((item) => item.doc_type === docType)}
        header={failureNotice}
        renderRow={(item) => <DocumentRow item={item} />}
        getSectionLabel={(item) => formatDay(item.edited_at)}
        filterKey={JSON.stringify(filters)}
        isFiltered={search !== ''}
        emptyState={{
          icon: typeIcons[docType],
          title: t(`documents.types.${docType}.empty`),
          message: t(`documents.types.${docType}.emptyMessage`),
          action: {
            label: t(`documents.types.${docType}.new`),
            icon: Plus,
            onPress: () => startDocument(docType),
          },
        }}
      />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={t('documents.new')}
        actions={[
          ...documentTypes.map((type) => ({
            icon: typeIcons[type],
            label: t(`documents.types.${type}.name`),
            description: t(`documents.types.${type}.description`),
            onPress: () => startDocument(type),
          })),
          {
            icon: Files,
            label: t('documents.bulk.title'),
            description: t('documents.bulk.description'),
            onPress: () => startBulkInvoice(),
          },
        ]}
      />
    </TabScreen>
  );
}
