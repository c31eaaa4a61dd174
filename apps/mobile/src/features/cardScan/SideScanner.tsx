import type { DocumentSide } from '@miyar/id-ocr';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { EmptyState, IconButton, PermissionDeniedState, StepHeading } from '@/components';
import { useAdapters } from '@/device/adapters';
import { useCameraPermission, type CardCameraHandle } from '@/device/camera';
import { useTranslation } from '@/i18n';

import { CardFrame, GuidancePill, ShutterButton } from './CameraParts';
import type { SideCapture } from './scan';
import { useAutomaticCapture } from './useAutomaticCapture';
import { useDocumentReader } from './useDocumentReader';

interface SideScannerProps {
  readonly side: DocumentSide;
  readonly onCapture: (capture: SideCapture) => void;
  readonly onTypeInstead: () => void;
}

/** The camera for one side of a document. It fills the body of a dark, scrolling screen. */
export function SideScanner(props: SideScannerProps) {
  const [restartCount, setRestartCount] = useState(0);
  return (
    <CameraSession
      key={restartCount}
      {...props}
      onRestart={() => setRestartCount(restartCount + 1)}
    />
  );
}

function CameraSession({
  side,
  onCapture,
  onTypeInstead,
  onRestart,
}: SideScannerProps & { readonly onRestart: () => void }) {
  const { t } = useTranslation();
  const { CardCamera } = useAdapters();
  const permission = useCameraPermission();
  const { reader, hasFailed } = useDocumentReader();
  const cameraRef = useRef<CardCameraHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const activeReader = cameraState === 'ready' ? reader : undefined;
  const { problem, shutter, pressShutter } = useAutomaticCapture({
    cameraRef,
    reader: activeReader,
    side,
    onCapture,
    onFailure: () => setCameraState('failed'),
  });
  const typeAction = { label: t('cardScan.typeInstead'), icon: Keyboard, onPress: onTypeInstead };

  if (permission === 'denied') {
    return (
      <PermissionDeniedState
        icon={CameraOff}
        title={t('cardScan.denied.title')}
        message={t('cardScan.denied.message')}
        secondaryAction={typeAction}
      />
    );
  }
  if (hasFailed || cameraState === 'failed') {
    return (
      <EmptyState
        icon={CameraOff}
        tone="error"
        title={t('cardScan.failed.title')}
        message={t('cardScan.failed.message')}
        action={{ label: t('common.retry'), onPress: onRestart }}
        secondaryAction={typeAction}
      />
    );
  }

  // The user can already turn the card while the photo of its front is being read.
  const promptedSide = shutter === 'reading' ? 'back' : side;
  const shownProblem = shutter === 'idle' ? problem : undefined;
  const activity = shutter === 'reading' ? 'reading' : 'holdStill';

  return (
    <>
      <StepHeading
        title={t(`cardScan.${promptedSide}.title`)}
        message={t(`cardScan.${promptedSide}.message`)}
      />
      <View className="grow justify-center gap-4">
        <CardFrame>
          {permission === 'granted' && (
            <CardCamera
              ref={cameraRef}
              isTorchOn={isTorchOn}
              onReady={() => setCameraState('ready')}
              onError={() => setCameraState('failed')}
            />
          )}
        </CardFrame>
        <GuidancePill
          message={t(
            shownProblem
              ? `cardScan.problems.${shownProblem}`
              : `cardScan.${activeReader ? activity : 'starting'}`
          )}
          isWarning={shownProblem !== undefined && shownProblem !== 'no_card'}
        />
      </View>
      <View className="flex-row items-center justify-between px-5">
        <IconButton
          icon={Flashlight}
          label={t(isTorchOn ? 'cardScan.turnTorchOff' : 'cardScan.turnTorchOn')}
          variant={isTorchOn ? 'roundSelected' : 'round'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
        <ShutterButton isBusy={shutter !== 'idle'} onPress={pressShutter} />
        <IconButton {...typeAction} variant="round" />
      </View>
    </>
  );
}
