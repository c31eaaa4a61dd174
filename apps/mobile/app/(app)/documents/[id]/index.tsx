export { DocumentScreen as default } from '@/features/documents/detail/DocumentScreen';
