export { createPhotoFile, createSignatureFile, uploadFiles, type LocalFile } from './localFiles';
export { QueueSync } from './QueueSync';
export { useQueue, useQueueItems } from './useQueue';
export type { QueueItem } from './VerificationQueue';
export { waitUntilSent } from './waitUntilSent';
