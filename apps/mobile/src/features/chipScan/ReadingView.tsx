import type { ChipData, ChipReader } from '@miyar/id-chip';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { Button, StepHeading } from '@/components';
import { useAdapters } from '@/device/adapters';
import { useTranslation } from '@/i18n';
import { useAndroidBack } from '@/navigation';

import { createCapture, type ChipCapture } from './capture';
import { classifyError, type Failure } from './failures';
import type { FrameComponent } from './frame';
import { NfcIllustration } from './NfcIllustration';
import { PhaseList, type Progress } from './PhaseList';
import { formatPromptMessage, readChip, type Prompt } from './readChip';

interface ReadingViewProps {
  readonly Frame: FrameComponent;
  readonly reader: ChipReader;
  readonly includesPortrait: boolean;
  readonly onComplete: (capture: ChipCapture) => void;
  readonly onFailure: (failure: Failure) => void;
  readonly onCancel: () => void;
}

/** Runs one NFC session for as long as it is mounted. */
export function ReadingView({
  Frame,
  reader,
  includesPortrait,
  onComplete,
  onFailure,
  onCancel,
}: ReadingViewProps) {
  const { t } = useTranslation();
  const { nfc } = useAdapters();
  const [prompt, setPrompt] = useState<Prompt | undefined>('hold');
  const [progress, setProgress] = useState<Progress>();
  useAndroidBack(true, onCancel);

  const readCard = useEffectEvent((signal: AbortSignal) =>
    readChip({
      session: nfc.createSession(),
      reader,
      signal,
      t,
      onPrompt: setPrompt,
      onProgress: setProgress,
    })
  );

  const checkCard = useEffectEvent(async (data: ChipData, signal: AbortSignal) => {
    setProgress({ phase: 'check', fraction: 0 });
    const capture = await createCapture(data, includesPortrait);
    if (!signal.aborted) onComplete(capture);
  });

  const reportError = useEffectEvent((error: unknown) => {
    const failure = classifyError(error);
    if (failure === 'cancelled') onCancel();
    else onFailure(failure);
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    readCard(signal)
      .then((data) => checkCard(data, signal))
      .catch((error: unknown) => {
        if (!signal.aborted) reportError(error);
      });
    return () => controller.abort();
  }, []);

  const activity = progress?.phase === 'check' ? 'checking' : 'reading';
  const heading = prompt
    ? { title: t(`chip.prompts.${prompt}.title`), message: formatPromptMessage(prompt, t) }
    : { title: t(`chip.${activity}.title`), message: t(`chip.${activity}.message`) };

  return (
    <Frame footer={<Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />}>
      <View aria-live="polite" className="min-h-[92px]">
        <StepHeading {...heading} />
      </View>
      <View className="min-h-24 grow items-center justify-center">
        <NfcIllustration isConnected={prompt === undefined} />
      </View>
      <PhaseList
        progress={progress}
        isPaused={prompt !== undefined}
        includesPortrait={includesPortrait}
      />
    </Frame>
  );
}
