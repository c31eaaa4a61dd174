import FileCheck from 'lucide-react-native/icons/file-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Lock from 'lucide-react-native/icons/lock';

import type { InspectionSummary } from '@/api';
import { Notice, Row, RowGroup } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

export function InspectionSummaryView({ summary }: { readonly summary: InspectionSummary }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { record_count: recordCount, sealed_count: sealedCount } = summary;
  const formatCount = (count: number) => ({ count, amount: formatNumber(count) });
  if (recordCount === 0) return <Notice message={t('evidence.inspection.noRecords')} />;

  return (
    <>
      <RowGroup>
        <Row
          icon={FileCheck}
          title={t('evidence.inspection.records', formatCount(recordCount))}
          subtitle={t('evidence.inspection.recordsHint')}
        />
        <Row
          icon={Lock}
          title={t('evidence.inspection.originals', formatCount(sealedCount))}
          subtitle={t('evidence.inspection.originalsHint')}
        />
        <Row
          icon={FileSpreadsheet}
          title={t('evidence.inspection.index')}
          subtitle={t('evidence.inspection.indexHint')}
        />
      </RowGroup>
      {sealedCount < recordCount && (
        <Notice
          tone="warning"
          message={t('evidence.inspection.unsealed', formatCount(recordCount - sealedCount))}
        />
      )}
    </>
  );
}
