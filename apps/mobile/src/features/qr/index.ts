export { QrViewfinder } from './QrViewfinder';
export { useGalleryScan } from './useGalleryScan';
