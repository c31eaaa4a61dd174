import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

import type { CameraPermission, CardCameraProps } from '@/device/camera';

import { createDevSetting } from '../devSetting';
import { findSpecimenUri } from './specimens';

export const cameraSetting = createDevSetting('camera', 'Camera access', ['granted', 'denied']);

function isGranted(): Promise<boolean> {
  return Promise.resolve(cameraSetting.getValue() === 'granted');
}

export const cameraPermission: CameraPermission = { request: isGranted, isGranted };

function drawEmptyScene(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 240 });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas has no 2d context');
  context.fillStyle = 'gray';
  context.fillRect(0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg');
}

/** Photographs a specimen or a chosen file. Its buttons stand for holding a card up to the lens. */
export function CardCamera({ ref, onReady }: CardCameraProps) {
  const [sceneUri, setSceneUri] = useState<string>();
  const reportReady = useEffectEvent(onReady);

  useEffect(() => reportReady(), []);
  useImperativeHandle(ref, () => ({
    takePhoto: () =>
      Promise.resolve({ uri: sceneUri ?? drawEmptyScene(), deleteFile: () => undefined }),
  }));

  return (
    <div className="dev-camera" style={{ backgroundImage: sceneUri && `url("${sceneUri}")` }}>
      <menu>
        <button onClick={() => setSceneUri(findSpecimenUri('front'))}>Specimen front</button>
        <button onClick={() => setSceneUri(findSpecimenUri('back'))}>Specimen back</button>
        <label>
          Photo file
          <input
            type="file"
            accept="image/*"
            hidden
            onChange={({ target }) =>
              setSceneUri(target.files?.[0] && URL.createObjectURL(target.files[0]))
            }
          />
        </label>
      </menu>
    </div>
  );
}
