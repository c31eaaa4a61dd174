export { FailedDocumentsScreen as default } from '@/features/documents/list/FailedDocumentsScreen';
