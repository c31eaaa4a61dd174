export * from './entries';
export * from './goBack';
export * from './useAndroidBack';
export * from './useDiscardGuard';
export * from './useLeaveScreen';
