import CameraOff from 'lucide-react-native/icons/camera-off';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { PermissionDeniedState, Spinner, Text } from '@/components';
import { useAdapters } from '@/device/adapters';
import { useCameraPermission } from '@/device/camera';
import { playHaptic } from '@/feedback';
import { useTranslation } from '@/i18n';
import { ThemeScope } from '@/theme';

/** How long a code must be out of view before it is reported again. */
const REPEAT_INTERVAL_MS = 2000;

const cornerClassNames = [
  '-left-1 -top-1 rounded-tl-tile border-l-4 border-t-4',
  '-right-1 -top-1 rounded-tr-tile border-r-4 border-t-4',
  '-bottom-1 -left-1 rounded-bl-tile border-b-4 border-l-4',
  '-bottom-1 -right-1 rounded-br-tile border-b-4 border-r-4',
];

interface QrViewfinderProps {
  readonly instruction: string;
  /** Called once each time that a code comes into view. */
  readonly onScan: (payload: string) => void;
  /** Ignores codes and shows a spinner. */
  readonly isBusy?: boolean;
}

/** The camera with a frame, or the way to allow it. Its screen needs `layout="fill"`. */
export function QrViewfinder({ instruction, onScan, isBusy = false }: QrViewfinderProps) {
  const { t } = useTranslation();
  const { qrScanner } = useAdapters();
  const permission = useCameraPermission();
  const lastScanRef = useRef({ payload: '', timeMs: 0 });

  function handleScan(payload: string) {
    const previousScan = lastScanRef.current;
    const timeMs = Date.now();
    lastScanRef.current = { payload, timeMs };
    const isRepeat =
      payload === previousScan.payload && timeMs - previousScan.timeMs < REPEAT_INTERVAL_MS;
    if (isRepeat || isBusy) return;
    playHaptic('selection');
    onScan(payload);
  }

  if (permission === 'denied') {
    return (
      <ScrollView contentContainerClassName="grow px-4">
        <PermissionDeniedState
          icon={CameraOff}
          title={t('qr.denied.title')}
          message={t('qr.denied.message')}
        />
      </ScrollView>
    );
  }
  return (
    <ThemeScope
      scheme="dark"
      className="m-4 mt-1.5 flex-1 overflow-hidden rounded-card bg-background">
      {permission === 'granted' && <qrScanner.Camera onScan={handleScan} />}
      <View className="pointer-events-none absolute inset-0">
        <View className="flex-[2] bg-backdrop" />
        <View className="z-10 flex-row">
          <View className="flex-1 bg-backdrop" />
          <View className="z-10 h-52 w-52 items-center justify-center">
            {cornerClassNames.map((className) => (
              <View key={className} className={`absolute h-9 w-9 border-accent ${className}`} />
            ))}
            {isBusy && <Spinner />}
          </View>
          <View className="flex-1 bg-backdrop" />
        </View>
        <View className="flex-[3] bg-backdrop px-6 pt-5">
          <Text weight="medium" className="text-center">
            {instruction}
          </Text>
        </View>
      </View>
    </ThemeScope>
  );
}
