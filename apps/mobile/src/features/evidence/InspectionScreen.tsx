import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { VerificationListItem } from '@/api';
import {
  Button,
  InlineQueryView,
  Notice,
  Section,
  SegmentedControl,
  Select,
  SelectBox,
  Sheet,
  StackScreen,
  useDisclosure,
} from '@/components';
import { formatFullName } from '@/features/identity';
import { VerificationSearch } from '@/features/verifications';
import { PeriodFields, usePeriodForm, useTypedPeriod } from '@/forms';
import { useTranslation } from '@/i18n';
import { useBranchOptions } from '@/session';

import { DownloadView } from './DownloadView';
import { InspectionSummaryView } from './InspectionSummaryView';
import { useInspectionSummary } from './queries';
import { useInspectionDownload } from './useInspectionDownload';

const SCOPES = ['period', 'person'] as const;
const ALL_BRANCHES = 'all';

export function InspectionScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ verificationId?: string; name?: string }>();
  const [person, setPerson] = useState({ id: params.verificationId, name: params.name });
  const [scope, setScope] = useState<(typeof SCOPES)[number]>(person.id ? 'person' : 'period');
  const [branchId, setBranchId] = useState(ALL_BRANCHES);
  const branchOptions = useBranchOptions();
  const personSheet = useDisclosure();
  const periodForm = usePeriodForm();
  const period = useTypedPeriod(periodForm);

  const personFilter = person.id ? { verification_id: person.id } : undefined;
  const scopeFilter = scope === 'person' ? personFilter : period;
  const filters = scopeFilter && {
    ...scopeFilter,
    branch_id: branchId === ALL_BRANCHES ? undefined : branchId,
  };
  const summaryQuery = useInspectionSummary(filters);
  const { status, byteCount, file, startDownload, cancelDownload } = useInspectionDownload();

  function selectPerson(record: VerificationListItem) {
    personSheet.close();
    setPerson({ id: record.id, name: formatFullName(record) });
  }

  async function submitSelection() {
    if (filters) startDownload(filters);
    else if (scope === 'person') personSheet.open();
    else await periodForm.trigger();
  }

  if (status === 'pending' || status === 'success') {
    return <DownloadView byteCount={byteCount} file={file} onCancel={cancelDownload} />;
  }

  return (
    <StackScreen
      title={t('evidence.inspection.title')}
      footer={
        <>
          {status === 'error' && <Notice tone="error" message={t('evidence.inspection.failed')} />}
          <Button
            label={t('evidence.inspection.prepare')}
            onPress={submitSelection}
            isDisabled={filters !== undefined && !summaryQuery.data?.record_count}
            requiresConnection
          />
        </>
      }>
      <SegmentedControl
        accessibilityLabel={t('evidence.inspection.scope')}
        options={SCOPES.map((value) => ({
          value,
          label: t(`evidence.inspection.scopes.${value}`),
        }))}
        value={scope}
        onChange={setScope}
      />
      {scope === 'period' ? (
        <PeriodFields form={periodForm} />
      ) : (
        <SelectBox
          label={t('evidence.inspection.customer')}
          text={person.name}
          onPress={personSheet.open}
        />
      )}
      {branchOptions.length > 1 && (
        <Select
          label={t('common.branch')}
          options={[{ value: ALL_BRANCHES, label: t('common.all') }, ...branchOptions]}
          value={branchId}
          onChange={setBranchId}
        />
      )}
      {filters && (
        <Section label={t('evidence.inspection.contents')}>
          <InlineQueryView query={summaryQuery} rowCount={3}>
            {(summary) => <InspectionSummaryView summary={summary} />}
          </InlineQueryView>
        </Section>
      )}
      <Sheet
        isOpen={personSheet.isOpen}
        onClose={personSheet.close}
        title={t('evidence.inspection.customer')}>
        <VerificationSearch selectedId={person.id} onSelect={selectPerson} />
      </Sheet>
    </StackScreen>
  );
}
