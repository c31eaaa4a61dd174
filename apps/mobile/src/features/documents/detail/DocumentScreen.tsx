import { router, useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import { View } from 'react-native';

import { hasErrorCode, type Document } from '@/api';
import { Icon, QueryView, RowGroup, StackScreen, Tag, ValueRow } from '@/components';
import { copyText } from '@/feedback';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { LineCard } from '../cards/LineCard';
import { NoteCard } from '../cards/NoteCard';
import { PartyCard } from '../cards/PartyCard';
import { ShipmentCard } from '../cards/ShipmentCard';
import { StatusTag } from '../cards/StatusTag';
import { TotalsCard } from '../cards/TotalsCard';
import { useDocument } from '../queries';
import { DocumentActions } from './DocumentActions';
import { RemovalAction } from './RemovalAction';
import { StatusNotice } from './StatusNotice';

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
      <PartyCard
        name={record.party.name}
        subtitle={record.party.tax_id}
        tag={<StatusTag state={record} />}
        branchId={record.branch_id}
        seriesPrefix={record.number?.slice(0, PREFIX_LENGTH)}
        paymentMethod={record.payment_method}
        onPress={() =>
          router.push({ pathname: '/contacts/[id]', params: { id: record.contact_id } })
        }
      />
      <IdentifierRows record={record} />
      {record.lines.map((line, index) => (
        <LineCard key={index} line={line} />
      ))}
      {record.shipment && <ShipmentCard shipment={record.shipment} />}
      <TotalsCard docType={record.doc_type} lines={record.lines} totals={record.totals} />
      <NoteCard note={record.note} />
      <RemovalAction record={record} />
    </View>
  );
}

function IdentifierRows({ record }: { readonly record: Document }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPhone } = useFormatter();
  const {
    number,
    integrator_ref: ettn,
    issued_at: issuedAt,
    delivery_status: delivery,
    seller_phone: sellerPhone,
  } = record;
  const copyIcon = <Icon icon={Copy} size={15} color="accent" />;

  return (
    <RowGroup>
      {number !== undefined && (
        <ValueRow
          label={t('documents.number')}
          value={number}
          isMonospaced
          trailing={copyIcon}
          onPress={() => copyText(number)}
        />
      )}
      <ValueRow
        label={t(issuedAt === undefined ? 'documents.editedAt' : 'documents.issuedAt')}
        value={formatDateTime(issuedAt ?? record.edited_at)}
      />
      {ettn !== undefined && (
        <ValueRow
          label={t('documents.ettn')}
          value={ettn}
          isMonospaced
          trailing={copyIcon}
          onPress={() => copyText(ettn)}
        />
      )}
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
