export { InspectionScreen as default } from '@/features/evidence/InspectionScreen';
