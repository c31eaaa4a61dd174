import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface Confirmation {
  readonly title: string;
  readonly message?: string;
  /** Names the action, such as "Delete". */
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  /** `warning` adds a warning icon. `destructive` makes the confirm button red. */
  readonly kind?: 'warning' | 'destructive';
}

interface PendingConfirmation extends Confirmation {
  readonly resolve: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{ queue: readonly PendingConfirmation[] }>(() => ({
  queue: [],
}));

/** Shows a dialog and resolves with the user's answer. Concurrent requests are shown in order. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  // The keyboard is a window above the dialog, and would cover its buttons.
  Keyboard.dismiss();
  return new Promise((resolve) => {
    useConfirmationStore.setState(({ queue }) => ({
      queue: [...queue, { ...confirmation, resolve }],
    }));
  });
}

export function answerConfirmation(isConfirmed: boolean): void {
  const [current, ...queue] = useConfirmationStore.getState().queue;
  useConfirmationStore.setState({ queue });
  current?.resolve(isConfirmed);
}

export function cancelConfirmations(): void {
  while (useConfirmationStore.getState().queue.length > 0) answerConfirmation(false);
}
