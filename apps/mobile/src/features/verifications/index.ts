// The list and detail screens import features that use this index, so it must not export them.
export { CheckRow } from './CheckRow';
export {
  NewVerificationCard,
  useRejectionAttention,
  useVerificationAttention,
} from './homeEntries';
export { invalidateVerificationLists, storeVerification, useVerification } from './queries';
export { RecentVerifications } from './RecentVerifications';
export { openVerification } from './routes';
export { VerificationSearch } from './VerificationSearch';
