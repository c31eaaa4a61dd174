import { useIsFocused, useScrollToTop } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline, useQueuedCount } from '@/api';
import { setToastOffset } from '@/feedback/toast';
import { useScheme } from '@/theme';

import { OfflineBanner } from '../states/offline';
import { useRefreshControl } from '../states/useRefreshControl';
import { SCREEN_MARGIN, useBottomPadding } from './useBottomPadding';
import { useScrollDivider } from './useScrollDivider';

export interface ScreenFrameProps extends PropsWithChildren {
  /** Fixed content above the body, such as a search input, filters or step progress. */
  readonly toolbar?: ReactNode;
  /** The primary action, fixed above the safe area and the keyboard. */
  readonly footer?: ReactNode;
  /**
   * `scroll` has a margin and a gap of 16, and `scrollWide` a margin of 24. `fill` has neither and
   * does not scroll: it is for a `PagedList` or a camera.
   */
  readonly layout?: 'scroll' | 'scrollWide' | 'fill';
  /** Pass false while a child, such as the signature box, needs vertical drags. */
  readonly isScrollEnabled?: boolean;
  /** Enables pull to refresh in a scrolling layout. */
  readonly onRefresh?: () => Promise<unknown>;
  readonly scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
}

/** The safe areas, offline banner, keyboard handling and footer that every screen shares. */
export function ScreenFrame({
  header,
  toolbar,
  footer,
  layout = 'scroll',
  isScrollEnabled = true,
  onRefresh,
  scrollRef,
  children,
}: ScreenFrameProps & { readonly header?: ReactNode }) {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const scheme = useScheme();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const queuedCount = useQueuedCount();
  const refreshControl = useRefreshControl(onRefresh);
  const defaultScrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { divider, handleScroll } = useScrollDivider();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // The footer's top border shows that the content continues below it.
  const isOverflowing = layout === 'fill' || Math.floor(contentHeight) > Math.ceil(viewportHeight);
  const borderClassName = isOverflowing ? 'border-border' : 'border-background';
  const marginClassName = layout === 'scrollWide' ? 'px-6' : 'px-4';
  const coveredHeight = footer ? footerHeight : 0;

  useScrollToTop(scrollRef ?? defaultScrollRef);
  useEffect(() => {
    if (isFocused) setToastOffset(coveredHeight);
  }, [isFocused, coveredHeight]);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      {!isOnline && <OfflineBanner queuedCount={queuedCount} />}
      {header}
      {toolbar ? <View className="gap-2 px-4 pb-1 pt-1.5">{toolbar}</View> : null}
      {layout === 'fill' ? (
        <View className="flex-1">{children}</View>
      ) : (
        <View className="flex-1">
          <KeyboardAwareScrollView
            ref={scrollRef ?? defaultScrollRef}
            bottomOffset={coveredHeight + 2 * SCREEN_MARGIN}
            contentContainerStyle={{ flexGrow: 1 }}
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
            onScroll={handleScroll}
            refreshControl={refreshControl}
            scrollEnabled={isScrollEnabled}
            style={{ flex: 1 }}>
            <View
              className={`grow gap-4 pt-1.5 ${marginClassName}`}
              style={{ paddingBottom: footer ? SCREEN_MARGIN : bottomPadding }}>
              {children}
            </View>
          </KeyboardAwareScrollView>
          {divider}
        </View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomPadding - SCREEN_MARGIN }}>
          <View
            className={`gap-2 border-t bg-background pt-2 ${borderClassName} ${marginClassName}`}
            style={{ paddingBottom: bottomPadding }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
