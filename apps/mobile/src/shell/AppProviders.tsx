import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { queryClient } from '@/api';
import { ConfirmationHost } from '@/components/overlays/ConfirmationHost';
import { ToastHost } from '@/components/overlays/ToastHost';
import { ThemeScope, useColors, useScheme } from '@/theme';

export function AppProviders({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeScope className="flex-1">
            <NavigationTheme>{children}</NavigationTheme>
            <ToastHost />
            <ConfirmationHost />
          </ThemeScope>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Colours the native views that are visible behind screens during a transition. */
function NavigationTheme({ children }: PropsWithChildren) {
  const { background } = useColors();
  const baseTheme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      {children}
    </ThemeProvider>
  );
}
