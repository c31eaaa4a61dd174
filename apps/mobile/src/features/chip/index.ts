export { ChallengePrefetch, takeChallenge, useChallengeRefill } from './challenges';
export { ChipCheckRow, ChipNotice, ChipSection, ChipTag, OutcomeNotice } from './Outcome';
export { useIsNfcSupported } from './useIsNfcSupported';
