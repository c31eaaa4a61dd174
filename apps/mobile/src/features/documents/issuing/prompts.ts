import { create } from 'zustand';

import type { Metal } from '@/api';

type Prompt =
  | { readonly kind: 'referenceRate'; readonly metal: Metal }
  | {
      readonly kind: 'sellerCode';
      readonly documentId: string;
      readonly phone: string | undefined;
    };

interface PromptState {
  /** The latest prompt. It stays while its sheet closes. */
  readonly prompt?: Prompt;
  readonly promptCount: number;
  /** Present while the prompt is open. */
  readonly resolve?: (isCompleted: boolean) => void;
}

export const usePromptStore = create<PromptState>(() => ({ promptCount: 0 }));

/** Opens a sheet and resolves with whether the user completed it. */
export function showPrompt(prompt: Prompt): Promise<boolean> {
  closePrompt(false);
  return new Promise((resolve) => {
    usePromptStore.setState(({ promptCount }) => ({
      prompt,
      resolve,
      promptCount: promptCount + 1,
    }));
  });
}

export function closePrompt(isCompleted: boolean): void {
  usePromptStore.getState().resolve?.(isCompleted);
  usePromptStore.setState({ resolve: undefined });
}
