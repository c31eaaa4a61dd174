export { QrCodesScreen as default } from '@/features/bank/accounts/QrCodesScreen';
