import { ChipReader, type AccessValues } from '@miyar/id-chip';
import { getChipAccessValues } from '@miyar/id-ocr';
import { getRandomValues } from 'expo-crypto';
import { useState } from 'react';

import { SideScanner, type SideCapture } from '@/features/cardScan';
import { takeChallenge, useChallengeRefill } from '@/features/chip';
import { playHaptic, showToast } from '@/feedback';
import { useSchemaForm } from '@/forms';
import { useTranslation } from '@/i18n';
import { useProfile } from '@/session';
import { ThemeScope } from '@/theme';

import { AccessForm } from './AccessForm';
import type { ChipCapture } from './capture';
import type { Failure } from './failures';
import { FailureView } from './FailureView';
import type { FrameComponent } from './frame';
import { ReadingView } from './ReadingView';
import { accessSchema, formatAccessValues } from './schema';

interface Attempt {
  readonly accessValues: AccessValues;
  /** Holds the bytes that were read so far. */
  readonly reader: ChipReader;
}

type FlowState =
  | { readonly view: 'access' | 'scan' }
  | { readonly view: 'reading'; readonly attempt: Attempt }
  | { readonly view: 'failure'; readonly attempt: Attempt; readonly failure: Failure };

interface ChipFlowProps {
  readonly Frame: FrameComponent;
  readonly onBack: () => void;
  readonly onUseCamera: () => void;
  readonly onComplete: (capture: ChipCapture) => void;
}

/** Leads from the access values to a read and checked chip. */
export function ChipFlow({ Frame, onBack, onUseCamera, onComplete }: ChipFlowProps) {
  const { t } = useTranslation();
  const { organisation } = useProfile();
  const form = useSchemaForm(accessSchema, { documentNumber: '', birthDate: '', expiryDate: '' });
  const [state, setState] = useState<FlowState>({ view: 'access' });
  const [failureCount, setFailureCount] = useState(0);
  // A challenge from this moment gives the narrowest proof of when the chip was present.
  useChallengeRefill(0);

  const showAccessForm = () => setState({ view: 'access' });

  function startAttempt(accessValues: AccessValues) {
    const reader = new ChipReader({
      accessValues,
      challenge: takeChallenge(organisation.id),
      shouldReadPortrait: organisation.stores_id_images,
      getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    });
    setState({ view: 'reading', attempt: { accessValues, reader } });
  }

  function retryAttempt(attempt: Attempt, failure: Failure) {
    const hasUnusableBytes = failure === 'unreadable' || failure === 'not_an_id_card';
    if (hasUnusableBytes) startAttempt(attempt.accessValues);
    else setState({ view: 'reading', attempt });
  }

  function showFailure(attempt: Attempt, failure: Failure) {
    playHaptic('error');
    setFailureCount((count) => count + 1);
    setState({ view: 'failure', attempt, failure });
  }

  function acceptScan({ reading }: SideCapture) {
    const accessValues = getChipAccessValues(reading);
    if (reading.kind !== 'id_card') {
      showToast(t('chip.access.otherDocument'), 'warning');
      onUseCamera();
    } else if (accessValues) {
      form.reset(formatAccessValues(accessValues));
      startAttempt(accessValues);
    } else {
      showToast(t('chip.access.scanFailed'), 'warning');
      showAccessForm();
    }
  }

  function completeFlow(capture: ChipCapture) {
    playHaptic(capture.chip.check?.outcome === 'failed' ? 'error' : 'success');
    onComplete(capture);
  }

  switch (state.view) {
    case 'access':
      return (
        <AccessForm
          Frame={Frame}
          form={form}
          onBack={onBack}
          onScan={() => setState({ view: 'scan' })}
          onSubmit={startAttempt}
        />
      );
    case 'scan':
      return (
        <ThemeScope scheme="dark" className="flex-1">
          <Frame onBack={showAccessForm}>
            <SideScanner side="back" onCapture={acceptScan} onTypeInstead={showAccessForm} />
          </Frame>
        </ThemeScope>
      );
    case 'reading':
      return (
        <ReadingView
          Frame={Frame}
          reader={state.attempt.reader}
          includesPortrait={organisation.stores_id_images}
          onComplete={completeFlow}
          onFailure={(failure) => showFailure(state.attempt, failure)}
          onCancel={showAccessForm}
        />
      );
    case 'failure':
      return (
        <FailureView
          Frame={Frame}
          failure={state.failure}
          failureCount={failureCount}
          onRetry={() => retryAttempt(state.attempt, state.failure)}
          onEditAccess={showAccessForm}
          onUseCamera={onUseCamera}
        />
      );
  }
}
