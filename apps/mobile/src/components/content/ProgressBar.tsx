import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  readonly fraction: number;
  readonly accessibilityLabel: string;
}

export function ProgressBar({ fraction, accessibilityLabel }: ProgressBarProps) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 overflow-hidden rounded-full bg-border">
      <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
