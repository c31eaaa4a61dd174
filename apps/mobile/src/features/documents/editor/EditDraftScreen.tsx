import { useLocalSearchParams } from 'expo-router';

import { QueryFallback, StackScreen } from '@/components';
import { useTranslation } from '@/i18n';

import { useCurrentData, useDocument } from '../queries';
import { CatalogueLoader } from './CatalogueLoader';
import { DocumentComposer } from './DocumentComposer';
import { buildDraftValues } from './initialValues';

export function EditDraftScreen() {
  const { t } = useTranslation();
  const query = useDocument(useLocalSearchParams<{ id: string }>().id);
  const draft = useCurrentData(query);

  if (!draft) {
    return (
      <StackScreen title={t('documents.statuses.draft')} backIcon="close">
        <QueryFallback query={query} />
      </StackScreen>
    );
  }
  const title = t(`documents.types.${draft.doc_type}.draft`);
  const movement =
    draft.bank_movement_id === undefined ? undefined : { id: draft.bank_movement_id };
  return (
    <CatalogueLoader title={title}>
      {(catalogue) => (
        <DocumentComposer
          title={title}
          setup={{ docType: draft.doc_type, rates: catalogue.rates, movement }}
          draft={draft}
          initialValues={buildDraftValues(draft, catalogue)}
        />
      )}
    </CatalogueLoader>
  );
}
