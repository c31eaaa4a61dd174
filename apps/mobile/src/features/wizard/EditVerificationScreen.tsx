import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { api, type MissingItem, type Verification } from '@/api';
import { QueryFallback } from '@/components';
import { uploadFiles } from '@/features/sync';
import { storeVerification, useVerification } from '@/features/verifications';
import { showToast } from '@/feedback';
import { useTranslation } from '@/i18n';
import type { LeaveScreen } from '@/navigation';

import { createDraftFromRecord, type IdentifiedDraft } from './draft';
import type { Step } from './steps';
import { StepScreen } from './StepScreen';
import { Wizard } from './Wizard';

const STEPS_BY_ITEM: Record<string, Step> = {
  id: 'identity',
  address: 'details',
  occupation: 'details',
  phone: 'phone',
  signature: 'form',
} satisfies Record<MissingItem, Step>;

/** Edits a saved record. The `item` parameter opens the step that supplies that item. */
export function EditVerificationScreen() {
  const { id, item = '' } = useLocalSearchParams<{ id: string; item?: MissingItem }>();
  const query = useVerification(id);
  const step = STEPS_BY_ITEM[item] ?? 'review';
  if (query.data) return <RecordEditor record={query.data} initialStep={step} />;

  return (
    <StepScreen step={step}>
      <QueryFallback query={query} />
    </StepScreen>
  );
}

function RecordEditor({
  record,
  initialStep,
}: {
  readonly record: Verification;
  readonly initialStep: Step;
}) {
  const { t } = useTranslation();
  // A refetch must not update these, or saving would overwrite another user's change unnoticed.
  const [initialDraft] = useState(() => createDraftFromRecord(record));
  const [expectedVersion] = useState(record.version);

  async function saveDraft(
    { id, files, fields, phoneProof }: IdentifiedDraft,
    leaveScreen: LeaveScreen
  ) {
    await uploadFiles(id, files);
    const body = { expected_version: expectedVersion, fields, phone_proof: phoneProof };
    storeVerification(await api.put('/verifications/{id}', { path: { id }, body }));
    showToast(t('common.saved'));
    leaveScreen();
  }

  return (
    <Wizard
      initialDraft={initialDraft}
      initialStep={initialStep}
      canSaveOffline={false}
      onSave={saveDraft}
    />
  );
}
