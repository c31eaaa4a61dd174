export { TransactionScreen as default } from '@/features/contacts/TransactionScreen';
