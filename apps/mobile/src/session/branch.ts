import { useState } from 'react';

import type { Branch } from '@/api';
import type { Option } from '@/components';
import { useTranslation } from '@/i18n';
import { createPreferenceStore } from '@/storage';

import { useProfile } from './profile';

export const useBranchStore = createPreferenceStore<{ branchId: string | null }>('branch', {
  branchId: null,
});

export function selectBranch(branchId: string): void {
  useBranchStore.setState({ branchId });
}

/** Returns the selected branch, or the user's first branch if they have no access to that one. */
export function useActiveBranch(): Branch {
  const { id: userId, branches } = useProfile();
  const branchId = useBranchStore((state) => state.branchId);
  const branch = branches.find(({ id }) => id === branchId) ?? branches[0];
  if (!branch) throw new Error(`User ${userId} has no branch`);
  return branch;
}

export function useBranchOptions(): Option<string>[] {
  return useProfile().branches.map(({ id, name }) => ({ value: id, label: name }));
}

/** Returns what a control for `branchId` shows. It is hidden while the only branch is selected. */
export function useBranchControl(branchId: string) {
  const { t } = useTranslation();
  const options = useBranchOptions();
  const branchName = options.find(({ value }) => value === branchId)?.label;
  return {
    options,
    branchName,
    isVisible: options.length > 1 || branchName === undefined,
    accessError: branchName === undefined ? t('team.branch.accessRevoked') : undefined,
  };
}

/** Returns the previous active branch if the user lost access to it after the caller mounted. */
export function useRevokedBranch(): Branch | undefined {
  const { branches } = useProfile();
  const activeBranch = useActiveBranch();
  const [previousBranch, setPreviousBranch] = useState(activeBranch);

  if (!branches.some(({ id }) => id === previousBranch.id)) return previousBranch;
  if (previousBranch.id !== activeBranch.id) setPreviousBranch(activeBranch);
  return undefined;
}
