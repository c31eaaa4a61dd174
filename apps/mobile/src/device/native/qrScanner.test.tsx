import { render } from '@testing-library/react-native';
import { CameraView, scanFromURLAsync, type BarcodeScanningResult } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { qrScanner } from './qrScanner';

jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null), scanFromURLAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const iosResult = { data: 'full content' } as BarcodeScanningResult;
const androidResult = { data: 'display value', raw: 'full content' } as BarcodeScanningResult;

function prepareGalleryImage(results: BarcodeScanningResult[]): File {
  const file = new File(Paths.cache, 'photo.jpg');
  file.create({ overwrite: true });
  const assets = [{ uri: file.uri, width: 1, height: 1 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  jest.mocked(scanFromURLAsync).mockResolvedValue(results);
  return file;
}

test.each([iosResult, androidResult])('the camera reports the whole payload of %j', (result) => {
  const onScan = jest.fn();
  render(<qrScanner.Camera onScan={onScan} />);

  jest.mocked(CameraView).mock.lastCall?.[0].onBarcodeScanned?.(result);

  expect(onScan).toHaveBeenCalledWith('full content');
});

test('reads the payloads of a gallery image', async () => {
  prepareGalleryImage([androidResult]);

  await expect(qrScanner.scanGalleryImage()).resolves.toEqual(['full content']);
});

test('deletes the copy of a gallery image', async () => {
  const cachedCopy = prepareGalleryImage([]);

  await qrScanner.scanGalleryImage();

  expect(cachedCopy.exists).toBe(false);
});

test('reports a cancelled gallery picker', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  await expect(qrScanner.scanGalleryImage()).resolves.toBe('cancelled');
});

test('reports gallery images as unsupported on Android without Google Play', async () => {
  prepareGalleryImage([]);
  jest.mocked(scanFromURLAsync).mockRejectedValue({ code: 'ERR_M_LKIT_UNAVAILABLE' });

  await expect(qrScanner.scanGalleryImage()).resolves.toBe('unsupported');
});
