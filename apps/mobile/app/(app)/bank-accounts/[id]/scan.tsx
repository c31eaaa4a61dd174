export { ScanQrScreen as default } from '@/features/bank/accounts/ScanQrScreen';
