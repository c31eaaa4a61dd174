import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';
import { useAndroidBack } from '@/navigation';
import { durationsMs, useColors } from '@/theme';

import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { IsInSheetContext } from '../inputs/BareInput';
import { useBottomPadding } from '../screens/useBottomPadding';

const animationConfigs = { duration: durationsMs.regular };

export interface SheetProps {
  readonly isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  readonly onClose: () => void;
  readonly title: string;
  readonly subtitle?: string;
  /** A large `IconTile` before the title. */
  readonly leading?: ReactNode;
  /** Pass false when the content handles vertical drags itself. */
  readonly isContentDraggable?: boolean;
}

/**
 * A bottom sheet that is as tall as its content and scrolls beyond the screen's height. The content
 * is rendered in a portal, so a context that the screen provides does not reach it.
 */
export function Sheet(props: PropsWithChildren<SheetProps>) {
  const { isOpen, onClose, isContentDraggable = true } = props;
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  // The last open content stays during the closing animation, when its data may already be gone.
  const [contentProps, setContentProps] = useState(props);
  if (isOpen && contentProps !== props) setContentProps(props);

  useAndroidBack(isOpen, onClose);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  function handleDismiss() {
    // The library also reports a dismissal that `isOpen` requested.
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={animationConfigs}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      enableContentPanningGesture={isContentDraggable}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={insets.top + 16}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetContent {...contentProps} />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetContent({
  title,
  subtitle,
  leading,
  onClose,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="gap-4 px-4 pt-1"
      style={{ paddingBottom }}>
      <View className="flex-row items-center gap-3">
        {leading}
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
        </View>
        <IconButton
          icon={X}
          variant="subtle"
          label={t('common.close')}
          onPress={onClose}
          className="-mr-2 self-start"
        />
      </View>
      <IsInSheetContext value>{children}</IsInSheetContext>
    </View>
  );
}

function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps) {
  const colors = useColors();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View className="pointer-events-none rounded-t-card bg-surface" style={style} />;
}

function SheetHandle() {
  return (
    <View className="items-center py-2">
      <View className="h-1 w-9 rounded-full bg-border" />
    </View>
  );
}
