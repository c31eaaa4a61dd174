export { BulkEditorScreen as default } from '@/features/documents/bulk/BulkEditorScreen';
