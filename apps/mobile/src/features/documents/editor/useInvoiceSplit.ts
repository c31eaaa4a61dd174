import { useRef } from 'react';

import type { DocumentType, Product } from '@/api';
import { requestConfirmation, showToast } from '@/feedback';
import { useTranslation } from '@/i18n';

import { buildFields, type DocumentForm, type ValidDocument } from './documentSchema';
import { createDraftWriter, type DraftWriter } from './draftWriter';

interface ProductLine {
  readonly product: Product | null;
}

function isBullion({ product }: ProductLine): boolean {
  return product?.tax_treatment === 'exempt';
}

/** The tax authority rejects an invoice that has both bullion and special-base goods. */
export function hasMixedGoods(docType: DocumentType, lines: readonly ProductLine[]): boolean {
  return (
    docType === 'invoice' &&
    lines.some(isBullion) &&
    lines.some(({ product }) => product?.tax_treatment === 'special_base')
  );
}

/**
 * Returns a function that offers to move a mixed invoice's bullion into a draft of its own. It
 * resolves with the content that stays in the form, or null if the user declined.
 */
export function useInvoiceSplit(docType: DocumentType, form: DocumentForm) {
  const { t } = useTranslation();
  // Kept until a save succeeds, so that a retry addresses the same draft.
  const writerRef = useRef<DraftWriter>(null);

  return async (content: ValidDocument): Promise<ValidDocument | null> => {
    if (!hasMixedGoods(docType, content.lines)) return content;
    const isConfirmed = await requestConfirmation({
      title: t('documents.split.title'),
      message: t('documents.split.message'),
      confirmLabel: t('documents.split.confirm'),
    });
    if (!isConfirmed) return null;
    const writeDraft = writerRef.current ?? createDraftWriter({ doc_type: docType });
    writerRef.current = writeDraft;
    if (!(await writeDraft(buildFields({ ...content, lines: content.lines.filter(isBullion) }))))
      return null;
    writerRef.current = null;
    form.setValue(
      'lines',
      form.getValues('lines').filter((line) => !isBullion(line)),
      { shouldDirty: true }
    );
    showToast(t('documents.split.done'));
    return { ...content, lines: content.lines.filter((line) => !isBullion(line)) };
  };
}
