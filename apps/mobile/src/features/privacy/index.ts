export { PrivacySection } from './PrivacySection';
export { useErasureAttention } from './useErasureAttention';
