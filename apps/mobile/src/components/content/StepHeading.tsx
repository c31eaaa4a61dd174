import { View } from 'react-native';

import { Text } from './Text';

interface StepHeadingProps {
  readonly title: string;
  readonly message: string;
}

/** The large title and instruction at the top of a step in a guided flow. */
export function StepHeading({ title, message }: StepHeadingProps) {
  return (
    <View className="gap-1.5 pt-2">
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}
