import type { Contact, DocumentType, SeriesKind } from '@/api';
import { IdentificationTag } from '@/features/compliance';
import { useSeriesList } from '@/features/series';
import { useTranslation } from '@/i18n';

import { PartyCard } from '../cards/PartyCard';
import type { ValidDocument } from '../editor/documentSchema';

interface PreviewPartyCardProps {
  readonly docType: DocumentType;
  readonly content: ValidDocument;
  readonly contact: Contact;
  readonly seriesKind: SeriesKind | undefined;
}

export function PreviewPartyCard({ docType, content, contact, seriesKind }: PreviewPartyCardProps) {
  const { t } = useTranslation();
  const series = useSeriesList().data?.find(({ id, kind, default_for_branch_ids }) =>
    content.series_id === undefined
      ? kind === seriesKind && default_for_branch_ids.includes(content.branch_id)
      : id === content.series_id
  );
  const showsRegistration = docType === 'invoice' && contact.einvoice_registered !== undefined;
  const registrationText = t(
    contact.einvoice_registered
      ? 'contacts.registration.registered'
      : 'contacts.registration.unregistered'
  );

  return (
    <PartyCard
      name={contact.name}
      subtitle={showsRegistration ? registrationText : contact.tax_id}
      tag={<IdentificationTag contactId={contact.id} />}
      branchId={content.branch_id}
      seriesPrefix={series?.prefix ?? t('series.modes.default')}
      paymentMethod={content.payment_method}
    />
  );
}
