import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const effects = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(kind: keyof typeof effects): void {
  // A phone without a haptic engine rejects, which must not interrupt the caller.
  effects[kind]().catch(() => undefined);
}
