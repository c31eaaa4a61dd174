import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Pressable } from 'react-native';

import type { CardCameraProps } from '@/device/camera';
import type { PrivateFiles } from '@/device/privateFiles';
import type { SignaturePadProps } from '@/device/signaturePad';

export function createMemoryFiles(): PrivateFiles {
  const files = new Map<string, Uint8Array>();
  return {
    writeFile: (name, bytes) => Promise.resolve(void files.set(name, bytes)),
    readFile(name) {
      const bytes = files.get(name);
      return bytes
        ? Promise.resolve(bytes)
        : Promise.reject(new Error(`File ${name} does not exist`));
    },
    deleteFile: (name) => Promise.resolve(void files.delete(name)),
    listFileNames: () => Promise.resolve([...files.keys()]),
  };
}

export const deleteTestPhoto = jest.fn();

export function TestCamera({ ref, onReady }: CardCameraProps) {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => reportReady(), []);
  useImperativeHandle(ref, () => ({
    takePhoto: () => Promise.resolve({ uri: 'file:///photo.jpg', deleteFile: deleteTestPhoto }),
  }));
  return null;
}

/** A button named "Draw a stroke". */
export function TestSignaturePad({ onChange }: SignaturePadProps) {
  return (
    <Pressable
      role="button"
      aria-label="Draw a stroke"
      onPress={() => onChange('data:image/png;base64,iVBORw==')}
    />
  );
}
