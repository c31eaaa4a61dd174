export { DocumentScanner } from './DocumentScanner';
export { FieldCrop } from './FieldCrop';
export type { DocumentScan, SideCapture } from './scan';
export { SideScanner } from './SideScanner';
