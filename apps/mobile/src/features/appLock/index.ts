export { AppLock } from './AppLock';
export { AppSwitcherProtection } from './AppSwitcherProtection';
export { useExitLock } from './useExitLock';
