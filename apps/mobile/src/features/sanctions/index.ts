export { ReviewMatchButton, ScreeningNotice, ScreeningTag } from './recordStatus';
export { ScreeningSection } from './ScreeningSection';
export { useScreeningAttention } from './useScreeningAttention';
