import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { goBack } from '@/navigation';

import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import type { PressHandler } from '../controls/Pressable';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

export interface StackScreenProps extends ScreenFrameProps {
  readonly title: string;
  /** Controls or a tag at the end of the header. */
  readonly actions?: ReactNode;
  readonly backIcon?: 'back' | 'close';
  readonly onBack?: PressHandler;
}

/** A screen above the tabs, with a back button. */
export function StackScreen({
  title,
  actions,
  backIcon = 'back',
  onBack = goBack,
  ...frameProps
}: StackScreenProps) {
  const { t } = useTranslation();
  const header = (
    <View className="min-h-14 flex-row items-center gap-0.5 pl-1.5 pr-4 pt-1">
      <IconButton
        icon={backIcon === 'close' ? X : ChevronLeft}
        label={t(`common.${backIcon}`)}
        onPress={onBack}
      />
      <Text role="heading" variant="subheading" numberOfLines={2} className="mr-2 flex-1">
        {title}
      </Text>
      {actions}
    </View>
  );
  return <ScreenFrame {...frameProps} header={header} />;
}
