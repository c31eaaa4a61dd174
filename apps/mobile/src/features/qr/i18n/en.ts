export const en = {
  gallery: 'From gallery',
  galleryUnsupported: 'Reading a code from a photo needs Google Play. Scan it with the camera.',
  noCode: 'No QR code was found in this image.',
  severalCodes: 'This image has several QR codes. Crop it to one.',
  denied: {
    title: 'Camera access is off',
    message: 'Allow the camera in Settings to scan, or choose a photo from the gallery.',
  },
};
