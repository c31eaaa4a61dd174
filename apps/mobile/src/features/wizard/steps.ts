import type { Draft, IdentifiedDraft } from './draft';

export const STEPS = ['identity', 'details', 'phone', 'form', 'review'] as const;

export type Step = (typeof STEPS)[number];

export interface StepNavigation {
  readonly step: Step;
  /** Undefined when there is no step to return to. */
  readonly onBack?: () => void;
}

export interface StepProps<StepDraft extends Draft = IdentifiedDraft> {
  readonly draft: StepDraft;
  readonly navigation: StepNavigation;
  readonly onComplete: (draft: Draft) => Promise<void>;
}
