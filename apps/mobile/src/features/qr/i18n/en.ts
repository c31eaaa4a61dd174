export const en = {
  gallery: 'From gallery',
  noCode: 'No QR code was found in this image.',
  severalCodes: 'This image has several QR codes. Crop it to one.',
  denied: {
    title: 'Camera access is off',
    message: 'Allow the camera in Settings to scan, or choose a photo from the gallery.',
  },
};
