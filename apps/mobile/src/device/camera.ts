import { useEffect, useState, type Ref } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from './adapters';

export interface CameraPermission {
  /** Shows the system prompt if it may still be shown. Resolves with whether access is granted. */
  readonly request: () => Promise<boolean>;
  readonly isGranted: () => Promise<boolean>;
}

export interface TemporaryPhoto {
  readonly uri: string;
  readonly deleteFile: () => void;
}

export interface CardCameraHandle {
  /** Must not be called again before the previous call has settled. */
  readonly takePhoto: () => Promise<TemporaryPhoto>;
}

/** A preview of the back camera that fills its parent. */
export interface CardCameraProps {
  readonly ref: Ref<CardCameraHandle>;
  readonly isTorchOn: boolean;
  readonly onReady: () => void;
  readonly onError: () => void;
}

/** Asks for camera access on mount, and checks again when the user returns from the settings. */
export function useCameraPermission(): 'pending' | 'granted' | 'denied' {
  const { cameraPermission } = useAdapters();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    cameraPermission.request().then(setIsGranted, () => setIsGranted(false));
  }, [cameraPermission]);

  useEffect(() => {
    if (isGranted !== false) return undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void cameraPermission.isGranted().then(setIsGranted);
    });
    return () => subscription.remove();
  }, [cameraPermission, isGranted]);

  if (isGranted === undefined) return 'pending';
  return isGranted ? 'granted' : 'denied';
}
