import { useState } from 'react';

import { requestConfirmation } from '@/feedback';
import { useTranslation } from '@/i18n';
import { useDiscardGuard, type LeaveScreen } from '@/navigation';

import { DetailsStep } from './DetailsStep';
import {
  discardSignature,
  hasIdentity,
  outdatesSignature,
  type Draft,
  type IdentifiedDraft,
} from './draft';
import { FormStep } from './FormStep';
import { IdentityStep } from './IdentityStep';
import { PhoneStep } from './PhoneStep';
import { ReviewStep } from './ReviewStep';
import { STEPS, type Step } from './steps';

interface WizardProps {
  readonly initialDraft: Draft;
  readonly initialStep: Step;
  /** False for a record that the server already has. */
  readonly canSaveOffline: boolean;
  /** Why the server refused this record. */
  readonly rejectionMessage?: string;
  readonly onSave: (draft: IdentifiedDraft, leaveScreen: LeaveScreen) => Promise<void>;
}

/** Leads through the five steps. Once the review has been reached, every step returns to it. */
export function Wizard({ initialDraft, initialStep, onSave, ...reviewProps }: WizardProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(initialDraft);
  const [step, setStep] = useState(initialStep);
  const [returnsToReview, setReturnsToReview] = useState(hasIdentity(initialDraft));
  const [hasCapture, setHasCapture] = useState(false);
  const isEditingStep = hasIdentity(draft) && step !== 'review';
  const leaveScreen = useDiscardGuard(
    hasCapture || isEditingStep || draft !== initialDraft,
    hasIdentity(initialDraft)
      ? undefined
      : { title: t('wizard.discard.title'), message: t('wizard.discard.message') }
  );

  async function completeStep(changedDraft: Draft) {
    const isSignatureOutdated = outdatesSignature(draft, changedDraft);
    if (isSignatureOutdated) {
      const isConfirmed = await requestConfirmation({
        title: t('wizard.discardSignature.title'),
        message: t('wizard.discardSignature.message'),
        confirmLabel: t('wizard.discardSignature.action'),
        kind: 'destructive',
      });
      if (!isConfirmed) return;
    }
    const nextStep = returnsToReview ? 'review' : (STEPS[STEPS.indexOf(step) + 1] ?? 'review');
    setDraft(isSignatureOutdated ? discardSignature(changedDraft) : changedDraft);
    setStep(nextStep);
    setReturnsToReview(nextStep === 'review');
  }

  const previousStep = returnsToReview ? 'review' : STEPS[STEPS.indexOf(step) - 1];
  const navigation = { step, onBack: previousStep && (() => setStep(previousStep)) };
  if (step === 'identity' || !hasIdentity(draft)) {
    return (
      <IdentityStep
        draft={draft}
        navigation={navigation}
        onCapture={() => setHasCapture(true)}
        onComplete={completeStep}
      />
    );
  }

  const stepProps = { draft, navigation, onComplete: completeStep };
  switch (step) {
    case 'details':
      return <DetailsStep {...stepProps} />;
    case 'phone':
      return <PhoneStep {...stepProps} />;
    case 'form':
      return <FormStep {...stepProps} />;
    case 'review':
      return (
        <ReviewStep
          {...reviewProps}
          draft={draft}
          onEdit={setStep}
          onBranchChange={(branchId) => setDraft({ ...draft, branchId })}
          onSave={() => onSave(draft, leaveScreen)}
        />
      );
  }
}
