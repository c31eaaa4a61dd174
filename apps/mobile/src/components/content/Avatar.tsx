import { View } from 'react-native';

import { getInitials } from '@/format';

import { Text } from './Text';

interface AvatarProps {
  readonly name: string;
  readonly size?: 'regular' | 'large';
}

export function Avatar({ name, size = 'regular' }: AvatarProps) {
  const isLarge = size === 'large';
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full bg-surfaceMuted ${isLarge ? 'h-14 w-14' : 'h-10 w-10'}`}>
      <Text
        variant={isLarge ? 'heading' : 'caption'}
        weight="semibold"
        color="textSecondary"
        allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
