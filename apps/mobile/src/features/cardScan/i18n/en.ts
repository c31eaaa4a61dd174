export const en = {
  front: {
    title: 'Front of the card',
    message: 'Fit it in the frame. For a passport, show the photo page.',
  },
  back: {
    title: 'Back of the card',
    message: 'Keep the three lines at the bottom inside the frame.',
  },
  starting: 'Starting the camera',
  holdStill: 'Hold still, reading',
  reading: 'Reading the photo',
  takePhoto: 'Take photo',
  turnTorchOn: 'Turn the torch on',
  turnTorchOff: 'Turn the torch off',
  typeInstead: 'Type the details',
  fieldCrop: 'This field in the photo',
  problems: {
    no_card: 'No card in the frame',
    wrong_side: 'Wrong side. Turn the card over',
    illegible: 'Unreadable. Uncover the card',
    glare: 'Glare. Tilt the card a little',
    blur: 'Blurry. Move back and hold still',
    darkness: 'Too dark. Turn on the torch',
  },
  differentCards: 'These sides belong to different cards. Start again with the front.',
  retake: {
    title: 'Some details could not be read',
    action: 'Retake',
    useAnyway: 'Use this photo',
  },
  denied: {
    title: 'Camera access is off',
    message: 'Allow the camera in Settings to read ID cards, or type the details.',
  },
  failed: {
    title: 'The card reader did not start',
    message: 'Close other apps that use the camera and try again, or type the details.',
  },
};
