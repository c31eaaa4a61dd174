import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Icon, Pressable, Spinner, Text } from '@/components';
import { useTranslation } from '@/i18n';

const CORNER_CLASS_NAMES = [
  'left-0 top-0 rounded-tl-card border-l-[3px] border-t-[3px]',
  'right-0 top-0 rounded-tr-card border-r-[3px] border-t-[3px]',
  'bottom-0 left-0 rounded-bl-card border-b-[3px] border-l-[3px]',
  'bottom-0 right-0 rounded-br-card border-b-[3px] border-r-[3px]',
];

/** A window between the proportions of an ID card and a passport page, with corner marks. */
export function CardFrame({ children }: PropsWithChildren) {
  return (
    <View className="w-full p-2" style={{ aspectRatio: 1.5 }}>
      <View className="flex-1 overflow-hidden rounded-group bg-surface">{children}</View>
      {CORNER_CLASS_NAMES.map((className) => (
        <View
          key={className}
          className={`pointer-events-none absolute h-9 w-9 border-accent ${className}`}
        />
      ))}
    </View>
  );
}

export function GuidancePill({
  message,
  isWarning,
}: {
  readonly message: string;
  readonly isWarning: boolean;
}) {
  return (
    <View
      accessible
      aria-live="polite"
      className="max-w-full flex-row items-center gap-2 self-center rounded-full border border-border bg-surface px-3.5 py-2">
      <Icon
        icon={isWarning ? TriangleAlert : ScanLine}
        size={16}
        color={isWarning ? 'warning' : 'accent'}
      />
      <Text variant="caption" weight="medium" className="shrink">
        {message}
      </Text>
    </View>
  );
}

export function ShutterButton({
  isBusy,
  onPress,
}: {
  readonly isBusy: boolean;
  readonly onPress: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Pressable
      aria-label={t('cardScan.takePhoto')}
      aria-busy={isBusy}
      isDisabled={isBusy}
      onPress={onPress}
      className="h-[72px] w-[72px] rounded-full border-[3px] border-textPrimary p-1">
      <View className="flex-1 items-center justify-center rounded-full bg-textPrimary">
        {isBusy && <Spinner color="background" />}
      </View>
    </Pressable>
  );
}
