import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import CreditCard from 'lucide-react-native/icons/credit-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Move from 'lucide-react-native/icons/move';
import Nfc from 'lucide-react-native/icons/nfc';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button, EmptyState, NavigationRow, RowGroup } from '@/components';
import { useAdapters } from '@/device/adapters';
import { useTranslation } from '@/i18n';

import type { Failure } from './failures';
import type { FrameComponent } from './frame';

const FAILURE_COUNT_FOR_CAMERA = 3;
/** After these, the document may have no chip that this phone can read. */
const CAMERA_FAILURES: readonly Failure[] = ['timeout', 'not_an_id_card'];

const icons: Record<Failure, LucideIcon> = {
  access_denied: KeyRound,
  connection_lost: Move,
  different_card: CreditCard,
  nfc_disabled: Nfc,
  nfc_unavailable: Nfc,
  not_an_id_card: CreditCard,
  timeout: Timer,
  unreadable: TriangleAlert,
};

interface FailureViewProps {
  readonly Frame: FrameComponent;
  readonly failure: Failure;
  readonly failureCount: number;
  readonly onRetry: () => void;
  readonly onEditAccess: () => void;
  readonly onUseCamera: () => void;
}

export function FailureView({
  Frame,
  failure,
  failureCount,
  onRetry,
  onEditAccess,
  onUseCamera,
}: FailureViewProps) {
  const { t } = useTranslation();
  const { nfc } = useAdapters();
  const offersCamera =
    failureCount >= FAILURE_COUNT_FOR_CAMERA || CAMERA_FAILURES.includes(failure);

  function renderActions() {
    switch (failure) {
      case 'access_denied':
        return <Button label={t('chip.actions.checkDetails')} onPress={onEditAccess} />;
      case 'connection_lost':
      case 'different_card':
        return <Button label={t('chip.actions.resume')} onPress={onRetry} />;
      case 'nfc_disabled':
        return (
          <>
            <Button label={t('chip.actions.openSettings')} onPress={nfc.openSettings} />
            <Button label={t('chip.actions.retry')} variant="secondary" onPress={onRetry} />
          </>
        );
      case 'nfc_unavailable':
        return <Button label={t('chip.actions.useCamera')} icon={Camera} onPress={onUseCamera} />;
      default:
        return <Button label={t('chip.actions.retry')} onPress={onRetry} />;
    }
  }

  return (
    <Frame onBack={onEditAccess} footer={renderActions()}>
      <EmptyState
        icon={icons[failure]}
        tone="warning"
        title={t(`chip.failures.${failure}.title`)}
        message={t(`chip.failures.${failure}.message`)}
      />
      {offersCamera && failure !== 'nfc_unavailable' && (
        <RowGroup>
          <NavigationRow
            icon={Camera}
            tone="accent"
            title={t('chip.actions.useCamera')}
            subtitle={t('chip.actions.useCameraHint')}
            onPress={onUseCamera}
          />
        </RowGroup>
      )}
    </Frame>
  );
}
