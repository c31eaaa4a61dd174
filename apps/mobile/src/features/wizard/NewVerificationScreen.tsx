import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { goBack, type LeaveScreen } from '@/navigation';
import { selectBranch, useActiveBranch } from '@/session';

import { createDraft, type IdentifiedDraft } from './draft';
import { useSaveToQueue } from './useSaveToQueue';
import { Wizard } from './Wizard';

/** With `afterSave=back`, returns to the calling screen once the server has the record. */
export function NewVerificationScreen() {
  const { afterSave, branchId } = useLocalSearchParams<{ afterSave?: 'back'; branchId?: string }>();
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
    leaveScreen(returnsToCaller ? goBack : () => openList(draft));
  }

  return (
    <Wizard initialDraft={initialDraft} initialStep="identity" canSaveOffline onSave={saveDraft} />
  );
}
