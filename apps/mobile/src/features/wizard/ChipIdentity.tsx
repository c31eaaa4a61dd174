import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { Button } from '@/components';
import { ChipSummary } from '@/features/chipScan';
import { isDocumentExpired } from '@/features/identity';
import { requestConfirmation } from '@/feedback';
import { useTranslation } from '@/i18n';
import { useIsManager } from '@/session';

import type { ChipDraft } from './draft';
import { ExpiredCardNotice } from './ExpiredCardNotice';
import type { StepProps } from './steps';
import { StepScreen } from './StepScreen';

interface ChipIdentityProps extends StepProps<ChipDraft> {
  /** False when the user returns to a chip that was already accepted. */
  readonly isNewRead: boolean;
  readonly onReadAgain: () => void;
}

/** Lets the user accept the identity that was read from a chip. */
export function ChipIdentity({
  draft,
  navigation,
  isNewRead,
  onReadAgain,
  onComplete,
}: ChipIdentityProps) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const { identity } = draft.fields;
  const isExpired = isDocumentExpired(identity.doc_expiry, draft.capturedAt);
  const needsConfirmation = isNewRead && draft.chip.check?.outcome === 'failed';

  async function confirmFailedChip() {
    const isConfirmed = await requestConfirmation({
      title: t('chip.continueAfterFailure.title'),
      message: t('chip.continueAfterFailure.message'),
      confirmLabel: t('common.continue'),
      kind: 'warning',
    });
    if (isConfirmed) await onComplete(draft);
  }

  return (
    <StepScreen
      {...navigation}
      hasChanges={isNewRead}
      footer={
        <>
          {isExpired && <ExpiredCardNotice />}
          <Button
            label={t(needsConfirmation ? 'chip.continueAfterFailure.action' : 'common.next')}
            variant={needsConfirmation ? 'destructive' : 'primary'}
            onPress={needsConfirmation ? confirmFailedChip : () => onComplete(draft)}
            isDisabled={isExpired && !isManager}
          />
        </>
      }>
      <ChipSummary identity={identity} chip={draft.chip} />
      {!draft.isStored && (
        <Button
          label={t('wizard.confirm.readAgain')}
          icon={RefreshCw}
          variant="plain"
          size="small"
          onPress={onReadAgain}
        />
      )}
    </StepScreen>
  );
}
