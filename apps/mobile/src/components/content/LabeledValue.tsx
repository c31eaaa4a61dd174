import { View } from 'react-native';

import { Text } from './Text';

interface LabeledValueProps {
  readonly label: string;
  readonly value: string;
  readonly isMonospaced?: boolean;
  readonly className?: string;
}

/** A caption above its value, for grids of fields inside a card. */
export function LabeledValue({ label, value, isMonospaced, className = '' }: LabeledValueProps) {
  return (
    <View accessible className={className}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text weight="medium" isMonospaced={isMonospaced}>
        {value}
      </Text>
    </View>
  );
}
