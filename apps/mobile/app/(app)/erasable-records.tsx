export { ErasableRecordsScreen as default } from '@/features/privacy/ErasableRecordsScreen';
