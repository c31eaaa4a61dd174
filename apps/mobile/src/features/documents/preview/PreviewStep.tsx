import Big from 'big.js';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import {
  Button,
  ErrorNotice,
  Notice,
  QueryView,
  SkeletonRows,
  StackScreen,
  Tag,
  Text,
  useIsWindowShort,
} from '@/components';
import { useFormatter } from '@/format';
import { useSubmit } from '@/forms';
import { useTranslation } from '@/i18n';
import { useAndroidBack } from '@/navigation';

import { LineCard } from '../cards/LineCard';
import { NoteCard } from '../cards/NoteCard';
import { ShipmentCard } from '../cards/ShipmentCard';
import { TotalLine } from '../cards/TotalLine';
import { getTotalLabelKey, TotalsCard } from '../cards/TotalsCard';
import { resolveSeriesKind } from '../documentTypes';
import type { DocumentForm, ValidDocument } from '../editor/documentSchema';
import { createLineSchema } from '../editor/lineSchema';
import type { DocumentSetup } from '../editor/setup';
import { AdjustableLineCard } from './AdjustableLineCard';
import { buildPreviewLine, getMetalValue, sumLines } from './previewLines';
import { PreviewPartyCard } from './PreviewPartyCard';
import { ReferenceRateNotices } from './ReferenceRateNotices';
import { useCheckedContact } from './useCheckedContact';

const pricedLineSchema = createLineSchema(true);

interface PreviewStepProps {
  readonly setup: DocumentSetup;
  readonly form: DocumentForm;
  /** The form's output when the preview opened. Every change of quantity is computed from it. */
  readonly original: ValidDocument;
  readonly onBack: () => void;
  readonly onIssue: (content: ValidDocument) => Promise<void>;
}

export function PreviewStep({ setup, form, original, onBack, onIssue }: PreviewStepProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const isWindowShort = useIsWindowShort();
  const { docType, movement } = setup;
  const { submit, isSubmitting, error } = useSubmit(form, onIssue);
  const contactQuery = useCheckedContact(original.contact_id, docType === 'invoice');
  const lineValues = useWatch({ control: form.control, name: 'lines' });
  useAndroidBack(true, onBack);

  const hasPrices = docType !== 'dispatch';
  const entries = original.lines.map((originalLine, index) => {
    const adjustedLine = hasPrices ? pricedLineSchema.safeParse(lineValues[index]).data : undefined;
    return {
      originalLine,
      line: buildPreviewLine(adjustedLine ?? originalLine, setup, original.withholding_kind),
    };
  });
  const lines = entries.map(({ line }) => line);
  const totals = sumLines(lines);
  const seriesKind = resolveSeriesKind(docType, original.invoice_type, contactQuery.data);

  // In a short window the totals card starts out of view, so the footer repeats its total.
  const footer = (
    <>
      <ErrorNotice error={error} />
      {isWindowShort && hasPrices ? (
        <TotalLine label={t(getTotalLabelKey(totals))} amount={totals.payable_amount} />
      ) : (
        <Text variant="caption" color="textSecondary" className="text-center">
          {t('documents.numberHint')}
        </Text>
      )}
      <Button
        label={t(`documents.types.${docType}.issue`)}
        onPress={submit}
        isLoading={isSubmitting}
        requiresConnection
      />
    </>
  );

  return (
    <StackScreen
      title={t(`documents.types.${docType}.preview`)}
      onBack={onBack}
      actions={
        docType === 'invoice' && (
          <Tag
            tone="accent"
            label={t(seriesKind ? `series.kinds.${seriesKind}` : 'documents.automatic')}
          />
        )
      }
      footer={footer}>
      <View className="gap-3" pointerEvents={isSubmitting ? 'none' : 'auto'}>
        <QueryView query={contactQuery} skeleton={<SkeletonRows rowCount={2} />}>
          {(contact) => (
            <PreviewPartyCard
              docType={docType}
              content={original}
              contact={contact}
              seriesKind={seriesKind}
            />
          )}
        </QueryView>
        {entries.map(({ line, originalLine }, index) =>
          hasPrices ? (
            <AdjustableLineCard
              key={index}
              form={form}
              index={index}
              line={line}
              original={originalLine}
            />
          ) : (
            <LineCard key={index} line={line} />
          )
        )}
        {lines.some((line) => getMetalValue(line).gt(line.amount)) && (
          <Notice tone="warning" message={t('documents.belowMetalValue')} />
        )}
        {movement?.amount !== undefined && !Big(movement.amount).eq(totals.payable_amount) && (
          <Notice
            tone="warning"
            message={t('documents.differsFromMovement', { amount: formatMoney(movement.amount) })}
          />
        )}
        {original.shipment && <ShipmentCard shipment={original.shipment} />}
        <TotalsCard docType={docType} lines={lines} totals={totals} />
        {docType === 'invoice' && <ReferenceRateNotices lines={lines} />}
        <NoteCard note={original.note} />
      </View>
    </StackScreen>
  );
}
