import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { getTranslator } from '@/i18n';

import { playHaptic } from './haptics';

interface Toast {
  readonly message: string;
  readonly tone: 'success' | 'warning' | 'error';
}

export const useToastStore = create<{ toast: Toast | null; bottomOffset: number }>(() => ({
  toast: null,
  bottomOffset: 0,
}));

/** Keeps toasts above a footer whose height is `bottomOffset`. */
export function setToastOffset(bottomOffset: number): void {
  useToastStore.setState({ bottomOffset });
}

/** Shows `message` in place of the current toast, with the haptic of its `tone`. */
export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
  playHaptic(tone);
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getTranslator().translateError(error), 'error');
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Copies `text` to the clipboard and confirms it with a toast. */
export function copyText(text: string, message = getTranslator().t('common.copied')): void {
  setStringAsync(text).then(() => showToast(message), showErrorToast);
}
