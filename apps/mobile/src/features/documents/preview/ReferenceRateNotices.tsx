import type { DocumentLine } from '@/api';
import { Notice } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';
import { useIsManager } from '@/session';

import { showPrompt } from '../issuing/prompts';

/** Shows the exchange close behind each metal's VAT. Anyone enters a missing one, and a manager corrects it. */
export function ReferenceRateNotices({ lines }: { readonly lines: readonly DocumentLine[] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const isManager = useIsManager();
  const ratesByMetal = new Map(
    lines
      .filter(({ tax_treatment }) => tax_treatment === 'special_base')
      .map(({ metal, reference_rate }) => [metal, reference_rate])
  );

  return [...ratesByMetal].map(([metal, rate]) => {
    const isMissing = rate === undefined;
    const action = {
      label: t(isMissing ? 'documents.referenceRate.enter' : 'common.change'),
      onPress: () => showPrompt({ kind: 'referenceRate', metal }),
    };
    return (
      <Notice
        key={metal}
        title={t(`documents.referenceRate.titles.${metal}`)}
        message={
          isMissing
            ? t('documents.referenceRate.missing')
            : t('documents.referenceRate.perGram', { rate: formatMoney(rate) })
        }
        action={isMissing || isManager ? action : undefined}
      />
    );
  });
}
