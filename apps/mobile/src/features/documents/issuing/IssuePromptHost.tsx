import { useEffect } from 'react';

import { closePrompt, usePromptStore } from './prompts';
import { ReferenceRateSheet } from './ReferenceRateSheet';
import { SellerCodeSheet } from './SellerCodeSheet';

function discardPrompt(): void {
  closePrompt(false);
  usePromptStore.setState({ prompt: undefined });
}

/** Renders the sheet of `showPrompt`. It is mounted once while a user is signed in. */
export function IssuePromptHost() {
  const { prompt, promptCount, resolve } = usePromptStore();
  const isOpen = resolve !== undefined;
  useEffect(() => discardPrompt, []);

  if (!prompt) return null;
  return prompt.kind === 'referenceRate' ? (
    <ReferenceRateSheet key={promptCount} isOpen={isOpen} metal={prompt.metal} />
  ) : (
    <SellerCodeSheet
      key={promptCount}
      isOpen={isOpen}
      documentId={prompt.documentId}
      phone={prompt.phone}
    />
  );
}
