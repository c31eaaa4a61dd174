export {
  selectBranch,
  useActiveBranch,
  useBranchControl,
  useBranchOptions,
  useRevokedBranch,
} from './branch';
export * from './BranchChip';
export * from './BranchField';
export * from './BranchSearchInput';
export * from './profile';
export { signIn, signOut, subscribeToSessionEnd, useSessionStore } from './session';
