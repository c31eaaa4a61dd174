import { useState } from 'react';

import type { Identity } from '@/api';
import { DocumentScanner, type DocumentScan } from '@/features/cardScan';
import { useIsNfcSupported } from '@/features/chip';
import { ChipFlow, type ChipCapture, type FrameProps } from '@/features/chipScan';
import { createPhotoFile, type LocalFile } from '@/features/sync';
import { useProfile } from '@/session';
import { ThemeScope } from '@/theme';

import { ChipIdentity } from './ChipIdentity';
import {
  applyChipCapture,
  hasChip,
  hasIdentity,
  replaceImages,
  updateFields,
  type Draft,
} from './draft';
import { IdentityForm } from './IdentityForm';
import { IdentityStart } from './IdentityStart';
import type { StepProps } from './steps';
import { StepScreen } from './StepScreen';

type IdentityView = 'start' | 'camera' | 'form' | 'chip' | 'chipIdentity';

interface IdentityStepProps extends StepProps<Draft> {
  /** Called once this step holds something that leaving would lose. */
  readonly onCapture: () => void;
}

async function createPhotoFiles(
  { captures: { front, back } }: DocumentScan,
  identity: Identity
): Promise<LocalFile[]> {
  const photos = front ? [await createPhotoFile('card_front', front.jpeg)] : [];
  // The back of the old card shows religion and blood group.
  if (back && identity.document_type !== 'legacy_id_card')
    photos.push(await createPhotoFile('card_back', back.jpeg));
  return photos;
}

function getInitialView(draft: Draft): IdentityView {
  if (hasChip(draft)) return 'chipIdentity';
  return hasIdentity(draft) ? 'form' : 'start';
}

function ChipFrame(props: FrameProps) {
  return <StepScreen step="identity" {...props} />;
}

export function IdentityStep({ draft, navigation, onCapture, onComplete }: IdentityStepProps) {
  const { organisation } = useProfile();
  const canReadChip = useIsNfcSupported() && !draft.isStored;
  const [view, setView] = useState(getInitialView(draft));
  const [scan, setScan] = useState<DocumentScan>();
  const [chipDraft, setChipDraft] = useState(draft);

  function openChipFlow() {
    setView('chip');
    onCapture();
  }

  function showChipIdentity(capture: ChipCapture) {
    setChipDraft(applyChipCapture(draft, capture));
    setView('chipIdentity');
  }

  function openForm(newScan: DocumentScan | undefined) {
    setScan(newScan);
    setView('form');
    onCapture();
  }

  async function confirmIdentity(identity: Identity): Promise<void> {
    const changedDraft = { ...updateFields(draft, { identity }), chip: undefined };
    if (!scan) return onComplete(changedDraft);
    const photos = organisation.stores_id_images ? await createPhotoFiles(scan, identity) : [];
    return onComplete({
      ...replaceImages(changedDraft, photos),
      capturedAt: new Date().toISOString(),
    });
  }

  switch (view) {
    case 'start':
      return (
        <IdentityStart
          navigation={navigation}
          onReadChip={canReadChip ? openChipFlow : undefined}
          onUseCamera={() => setView('camera')}
        />
      );
    case 'chip':
      return (
        <ChipFlow
          Frame={ChipFrame}
          onBack={() => setView('start')}
          onUseCamera={() => setView('camera')}
          onComplete={showChipIdentity}
        />
      );
    case 'chipIdentity':
      return (
        hasChip(chipDraft) && (
          <ChipIdentity
            draft={chipDraft}
            navigation={navigation}
            isNewRead={chipDraft.chip !== draft.chip}
            onReadAgain={() => setView('start')}
            onComplete={onComplete}
          />
        )
      );
    case 'camera':
      return (
        <ThemeScope scheme="dark" className="flex-1">
          <StepScreen step="identity" onBack={() => setView('start')}>
            <DocumentScanner onComplete={openForm} />
          </StepScreen>
        </ThemeScope>
      );
    case 'form':
      return (
        <IdentityForm
          draft={draft}
          scan={scan}
          navigation={navigation}
          onReadAgain={() => setView('start')}
          onConfirm={confirmIdentity}
        />
      );
  }
}
