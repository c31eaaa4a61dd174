import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { linkVerification } from '@/features/compliance';
import { showErrorToast } from '@/feedback';
import { goBack, type LeaveScreen } from '@/navigation';
import { selectBranch, useActiveBranch } from '@/session';

import { createDraft, type IdentifiedDraft } from './draft';
import { useSaveToQueue } from './useSaveToQueue';
import { Wizard } from './Wizard';

/**
 * With `afterSave=back`, returns to the calling screen once the server has the record. With
 * `linkedContactId`, the record also becomes that contact's identification.
 */
export function NewVerificationScreen() {
  const { afterSave, branchId, linkedContactId } = useLocalSearchParams<{
    afterSave?: 'back';
    branchId?: string;
    linkedContactId?: string;
  }>();
  const activeBranch = useActiveBranch();
  const saveToQueue = useSaveToQueue();
  const [initialDraft] = useState(() => createDraft(branchId ?? activeBranch.id));

  function openList(draft: IdentifiedDraft) {
    selectBranch(draft.branchId);
    router.dismissTo({ pathname: '/verifications', params: { status: 'all' } });
  }

  async function saveDraft(draft: IdentifiedDraft, leaveScreen: LeaveScreen) {
    const returnsToCaller = afterSave === 'back';
    await saveToQueue(draft, { waitsForServer: returnsToCaller });
    // The record is saved either way, and the contact's screen can still link it.
    if (linkedContactId) await linkVerification(linkedContactId, draft.id).catch(showErrorToast);
    leaveScreen(returnsToCaller ? goBack : () => openList(draft));
  }

  return (
    <Wizard initialDraft={initialDraft} initialStep="identity" canSaveOffline onSave={saveDraft} />
  );
}
