import type { Branch } from '@/api';
import type { Option } from '@/components';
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
