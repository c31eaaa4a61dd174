import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { hasErrorCode, type Document } from '@/api';
import { QueryView, RowGroup, StackScreen, Tag, ValueRow } from '@/components';
import { formatPhone } from '@/format';
import { useTranslation } from '@/i18n';

import { LineCard } from '../cards/LineCard';
import { NoteCard } from '../cards/NoteCard';
import { PartyCard } from '../cards/PartyCard';
import { ShipmentCard } from '../cards/ShipmentCard';
import { TotalsCard } from '../cards/TotalsCard';
import { useDocument } from '../queries';
import { DocumentActions } from './DocumentActions';
import { IdentifierRow } from './IdentifierRow';
import { RemovalAction } from './RemovalAction';
import { StatusNotice } from './StatusNotice';
import { SummaryCard } from './SummaryCard';

const PREFIX_LENGTH = 3;

export function DocumentScreen() {
  const { t } = useTranslation();
  const query = useDocument(useLocalSearchParams<{ id: string }>().id);
  const record = hasErrorCode(query.error, 'not_found') ? undefined : query.data;
  const invoiceKind = record?.doc_type === 'invoice' && record.series_kind;

  return (
    <StackScreen
      title={t(record ? `documents.types.${record.doc_type}.name` : 'documents.document')}
      actions={invoiceKind && <Tag tone="accent" label={t(`series.kinds.${invoiceKind}`)} />}
      footer={record && <DocumentActions record={record} />}
      onRefresh={query.refetch}>
      <QueryView query={query}>{(data) => <DocumentContent record={data} />}</QueryView>
    </StackScreen>
  );
}

function DocumentContent({ record }: { readonly record: Document }) {
  return (
    <View className="gap-3">
      <StatusNotice record={record} />
      <SummaryCard record={record} />
      <PartyCard
        name={record.party.name}
        subtitle={record.party.tax_id}
        branchId={record.branch_id}
        seriesPrefix={record.number?.slice(0, PREFIX_LENGTH)}
        paymentMethod={record.payment_method}
        onPress={() =>
          router.navigate({ pathname: '/contacts/[id]', params: { id: record.contact_id } })
        }
      />
      {record.lines.map((line, index) => (
        <LineCard key={index} line={line} />
      ))}
      {record.shipment && <ShipmentCard shipment={record.shipment} />}
      {record.doc_type !== 'dispatch' && (
        <TotalsCard docType={record.doc_type} lines={record.lines} totals={record.totals} />
      )}
      <NoteCard note={record.note} />
      <DeliveryRows record={record} />
      <RemovalAction record={record} />
    </View>
  );
}

function DeliveryRows({ record }: { readonly record: Document }) {
  const { t } = useTranslation();
  const { integrator_ref: ettn, delivery_status: delivery, seller_phone: sellerPhone } = record;

  if ([ettn, delivery, sellerPhone].every((value) => value === undefined)) return null;
  return (
    <RowGroup>
      {ettn !== undefined && <IdentifierRow label={t('documents.ettn')} value={ettn} />}
      {delivery && (
        <ValueRow
          label={t('documents.delivery')}
          value={t(`documents.deliveryStatuses.${delivery}`)}
        />
      )}
      {sellerPhone !== undefined && (
        <ValueRow label={t('documents.sellerCode.title')} value={formatPhone(sellerPhone)} />
      )}
    </RowGroup>
  );
}
