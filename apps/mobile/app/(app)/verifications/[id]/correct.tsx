export { CorrectQueuedScreen as default } from '@/features/wizard/CorrectQueuedScreen';
