import { useState } from 'react';

import type { Identity } from '@/api';
import { DocumentScanner, type DocumentScan } from '@/features/cardScan';
import { createLocalFile, type LocalFile } from '@/features/sync';
import { useProfile } from '@/session';
import { ThemeScope } from '@/theme';

import { hasIdentity, replaceImages, updateFields, type Draft } from './draft';
import { IdentityForm } from './IdentityForm';
import { IdentityStart } from './IdentityStart';
import type { StepProps } from './steps';
import { StepScreen } from './StepScreen';

interface IdentityStepProps extends StepProps<Draft> {
  /** Called once this step holds something that leaving would lose. */
  readonly onCapture: () => void;
}

function listPhotos({ captures: { front, back } }: DocumentScan, identity: Identity): LocalFile[] {
  const photos = front ? [createLocalFile('card_front', front.jpeg)] : [];
  // The back of the old card shows religion and blood group.
  if (back && identity.document_type !== 'legacy_id_card')
    photos.push(createLocalFile('card_back', back.jpeg));
  return photos;
}

export function IdentityStep({ draft, navigation, onCapture, onComplete }: IdentityStepProps) {
  const { organisation } = useProfile();
  const [view, setView] = useState<'start' | 'camera' | 'form'>(
    hasIdentity(draft) ? 'form' : 'start'
  );
  const [scan, setScan] = useState<DocumentScan>();

  function openForm(newScan: DocumentScan | undefined) {
    setScan(newScan);
    setView('form');
    onCapture();
  }

  function confirmIdentity(identity: Identity): Promise<void> {
    const changedDraft = updateFields(draft, { identity });
    if (!scan) return onComplete(changedDraft);
    const photos = organisation.stores_id_images ? listPhotos(scan, identity) : [];
    return onComplete({
      ...replaceImages(changedDraft, photos),
      capturedAt: new Date().toISOString(),
    });
  }

  switch (view) {
    case 'start':
      return <IdentityStart navigation={navigation} onUseCamera={() => setView('camera')} />;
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
