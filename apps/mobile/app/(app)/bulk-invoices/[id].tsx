export { BulkProgressScreen as default } from '@/features/documents/bulk/BulkProgressScreen';
