export { EditDraftScreen as default } from '@/features/documents/editor/EditDraftScreen';
