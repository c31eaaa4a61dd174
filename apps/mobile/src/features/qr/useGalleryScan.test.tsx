import { screen } from '@testing-library/react-native';

import { Button } from '@/components';
import type { QrScanner } from '@/device/qrScanner';
import { renderScreen } from '@/testing';

import { useGalleryScan } from './useGalleryScan';

function GalleryButton() {
  return <Button label="From gallery" onPress={useGalleryScan(jest.fn())} />;
}

test('suggests the camera on a phone that cannot scan an image', async () => {
  const qrScanner: QrScanner = {
    Camera: () => null,
    scanGalleryImage: () => Promise.resolve('unsupported'),
  };
  const { pressButton } = await renderScreen(<GalleryButton />, { adapters: { qrScanner } });

  await pressButton('From gallery');

  expect(screen.getByRole('status')).toHaveTextContent(/Scan it with the camera/);
});
