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
import { useScrollDivider } from '../screens/useScrollDivider';

const HANDLE_HEIGHT = 20;

// The header does not scroll, so a long name must leave room for the body.
const MAX_HEADER_TEXT_LINES = 3;

const animationConfigs = { duration: durationsMs.regular };

export interface SheetProps {
  readonly isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  readonly onClose: () => void;
  readonly title: string;
  /** A line that stays fixed with the title. A longer explanation belongs in the body. */
  readonly subtitle?: string;
  /** A large `IconTile` before the title. */
  readonly leading?: ReactNode;
  /** Pass false when the content handles vertical drags itself. */
  readonly isContentDraggable?: boolean;
}

/**
 * A bottom sheet that is as tall as its content. Beyond the screen's height, its body scrolls below
 * a fixed header. It is rendered in a portal, so a context that the screen provides does not reach it.
 */
export function Sheet(props: PropsWithChildren<SheetProps>) {
  const { isOpen, onClose, isContentDraggable = true } = props;
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  // The last open content stays during the closing animation, when its data may already be gone.
  const [contentProps, setContentProps] = useState(props);
  if (isOpen && contentProps !== props) setContentProps(props);

  // The library's dynamic sizing measures only the scroll view, so it is used until the first layout.
  const [headerHeight, setHeaderHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState<number>();
  const snapPoints =
    bodyHeight === undefined ? undefined : [Math.ceil(HANDLE_HEIGHT + headerHeight + bodyHeight)];

  useAndroidBack(isOpen, onClose);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  function handleDismiss() {
    setBodyHeight(undefined);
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
      enableDynamicSizing={snapPoints === undefined}
      snapPoints={snapPoints}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={insets.top + 16}>
      <SheetContent
        {...contentProps}
        onHeaderHeightChange={setHeaderHeight}
        onBodyHeightChange={setBodyHeight}
      />
    </BottomSheetModal>
  );
}

interface SheetContentProps extends PropsWithChildren<SheetProps> {
  readonly onHeaderHeightChange: (height: number) => void;
  readonly onBodyHeightChange: (height: number) => void;
}

function SheetContent({
  title,
  subtitle,
  leading,
  onClose,
  onHeaderHeightChange,
  onBodyHeightChange,
  children,
}: SheetContentProps) {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const { divider, handleScroll } = useScrollDivider();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="shrink">
      <View
        className="flex-row items-center gap-3 px-4 pb-2 pt-1"
        onLayout={({ nativeEvent }) => onHeaderHeightChange(nativeEvent.layout.height)}>
        {leading}
        <View className="flex-1">
          <Text role="heading" variant="heading" numberOfLines={MAX_HEADER_TEXT_LINES}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text color="textSecondary" numberOfLines={MAX_HEADER_TEXT_LINES}>
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton
          icon={X}
          variant="subtle"
          label={t('common.close')}
          onPress={onClose}
          className="-mr-2 self-start"
        />
      </View>
      <View className="shrink">
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={(_width, height) => onBodyHeightChange(height)}
          onScroll={handleScroll}>
          <View className="gap-4 px-4 pt-2" style={{ paddingBottom }}>
            <IsInSheetContext value>{children}</IsInSheetContext>
          </View>
        </BottomSheetScrollView>
        {divider}
      </View>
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
    <View className="items-center justify-center" style={{ height: HANDLE_HEIGHT }}>
      <View className="h-1 w-9 rounded-full bg-border" />
    </View>
  );
}
