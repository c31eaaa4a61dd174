import { Tag } from '@/components';
import { useTranslation } from '@/i18n';

import { getDisplayStatus, statusTones, type DocumentState } from '../status';

export function StatusTag({ state }: { readonly state: DocumentState }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(state);
  return <Tag label={t(`documents.statuses.${status}`)} tone={statusTones[status]} />;
}
