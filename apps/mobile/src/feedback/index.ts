export { cancelConfirmations, requestConfirmation, type Confirmation } from './confirmation';
export * from './haptics';
export { copyText, showErrorToast, showToast } from './toast';
export * from './useIosAnnouncement';
