import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../content/Text';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface TabScreenProps extends ScreenFrameProps {
  readonly title: string;
  /** Controls at the end of the title's line. */
  readonly actions?: ReactNode;
}

/** The root screen of a tab. Its large title has a fixed size, which leaves room for `actions`. */
export function TabScreen({ title, actions, ...frameProps }: TabScreenProps) {
  const header = (
    <View className="min-h-14 flex-row items-center gap-2 px-4 pt-1">
      <Text role="heading" variant="title" maxFontSizeMultiplier={1} className="grow">
        {title}
      </Text>
      {actions}
    </View>
  );
  return <ScreenFrame {...frameProps} header={header} />;
}
