import { File, Paths } from 'expo-file-system';

import { deleteTemporaryPhotos } from './photoFiles';

jest.mock('expo-image-manipulator', () => ({}));

test.each(['Camera', 'ImageManipulator', 'ImagePicker'])(
  'deletes a photo that remains in the cache directory %s',
  (directoryName) => {
    const photo = new File(Paths.cache, directoryName, 'photo.jpg');
    photo.create({ intermediates: true });

    deleteTemporaryPhotos();

    expect(photo.exists).toBe(false);
  }
);
