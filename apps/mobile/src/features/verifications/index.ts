// Nothing here may import registry.ts, which imports the features that use this one.
export { CheckRow } from './CheckRow';
export { NewVerificationCard, useVerificationAttention } from './homeEntries';
export { invalidateVerificationLists, storeVerification, useVerification } from './queries';
export { RecentVerifications } from './RecentVerifications';
export { openVerification } from './routes';
export { VerificationSearch } from './VerificationSearch';
